import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Artwork } from './artwork';

export const emptyCv: Artwork = {
  width: 240,
  height: 200,
  isFreeStanding: true,
  shapes: (
    <G
      stroke="#16150F"
      strokeWidth="2.5"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx="120" cy="102" r="92" fill="#D3F0DE" stroke="none" />
      <G transform="rotate(7 120 100)">
        <Rect x="78" y="28" width="104" height="140" rx="10" fill="#FFCE1F" />
      </G>
      <G transform="rotate(-5 120 100)">
        <Rect x="62" y="26" width="108" height="144" rx="10" fill="#FFFFFF" />
        <Circle cx="91" cy="57" r="15" fill="#D3C7FF" />
        <Circle cx="91" cy="53" r="5" fill="#FFFFFF" />
        <Path d="M81 68a11 9 0 0 1 20 0" fill="#FFFFFF" />
        <Path d="M116 51h38" fill="none" strokeWidth="4" />
        <Path d="M116 63h24" fill="none" />
        <Rect
          x="74"
          y="86"
          width="46"
          height="10"
          rx="2"
          fill="#FFCE1F"
          stroke="none"
        />
        <Path d="M77 89h34M77 106h78M77 118h58" fill="none" />
        <Rect
          x="76"
          y="132"
          width="80"
          height="24"
          rx="6"
          fill="none"
          strokeDasharray="4 6"
          strokeWidth="2"
        />
        <Path d="M116 139v10M111 144h10" fill="none" />
      </G>
      <G transform="rotate(30 190 130)">
        <Rect x="182" y="72" width="16" height="14" rx="4" fill="#FFC9DB" />
        <Rect x="182" y="86" width="16" height="22" fill="#16150F" />
        <Rect x="182" y="108" width="16" height="22" fill="#FFFFFF" />
        <Rect x="182" y="130" width="16" height="22" fill="#16150F" />
        <Path d="M182 152h16l-8 20z" fill="#FFFFFF" />
      </G>
      <Path
        d="M28 42Q28 52 38 52Q28 52 28 62Q28 52 18 52Q28 52 28 42Z"
        fill="#16150F"
        stroke="none"
      />
      <Path
        d="M206 21Q206 28 213 28Q206 28 206 35Q206 28 199 28Q206 28 206 21Z"
        fill="#16150F"
        stroke="none"
      />
      <Circle cx="34" cy="156" r="5" fill="#FFCE1F" stroke="none" />
    </G>
  ),
};
