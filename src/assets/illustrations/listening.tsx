import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Artwork } from './artwork';

export const listening: Artwork = {
  width: 140,
  height: 140,
  isFreeStanding: false,
  shapes: (
    <G
      stroke="#16150F"
      strokeWidth="2.5"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx="70" cy="70" r="62" fill="#FFCE1F" stroke="none" />
      <G transform="translate(70 68) rotate(-8) scale(1.05)">
        <Path d="M-30 8v-8a30 30 0 0 1 60 0v8" fill="none" strokeWidth="7" />
        <Rect x="-39" y="0" width="18" height="32" rx="8" fill="#FFFFFF" />
        <Rect x="21" y="0" width="18" height="32" rx="8" fill="#FFFFFF" />
        <Path d="M-10 12v8M0 5v22M10 10v12" fill="none" strokeWidth="3" />
      </G>
    </G>
  ),
};
