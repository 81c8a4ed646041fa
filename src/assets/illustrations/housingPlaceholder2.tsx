import { G, Path, Rect } from 'react-native-svg';
import type { Artwork } from './artwork';

export const housingPlaceholder2: Artwork = {
  width: 350,
  height: 148,
  isFreeStanding: false,
  shapes: (
    <G
      stroke="#16150F"
      strokeWidth="2.5"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect x="0" y="0" width="350" height="148" fill="#D3C7FF" stroke="none" />
      <Rect
        x="0"
        y="124"
        width="350"
        height="24"
        fill="#FFF4C4"
        stroke="none"
      />
      <Path d="M0 124h350" fill="none" />
      <Rect x="232" y="22" width="84" height="70" rx="4" fill="#B9D7FF" />
      <Path d="M232 92V70h18V58h20v18h20V64h26v28z" fill="#FFFFFF" />
      <Path d="M274 22v70" fill="none" />
      <Rect x="70" y="72" width="116" height="40" rx="12" fill="#B5E6C8" />
      <Rect x="60" y="96" width="136" height="28" rx="10" fill="#B5E6C8" />
      <Path d="M128 72v24M74 124v8M182 124v8" fill="none" />
      <Rect x="82" y="78" width="24" height="18" rx="5" fill="#FFCE1F" />
      <Path d="M128 0v22" fill="none" />
      <Path d="M112 40a16 16 0 0 1 32 0z" fill="#FFCE1F" />
      <Path d="M30 132V62M20 132h20" fill="none" />
      <Path d="M17 62l6-20h14l6 20z" fill="#FFFFFF" />
    </G>
  ),
};
