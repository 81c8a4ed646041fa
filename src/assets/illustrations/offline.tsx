import { Circle, G, Path } from 'react-native-svg';
import type { Artwork } from './artwork';

export const offline: Artwork = {
  width: 160,
  height: 120,
  isFreeStanding: true,
  shapes: (
    <G
      stroke="#16150F"
      strokeWidth="2.5"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx="80" cy="60" r="56" fill="#D6E8FF" stroke="none" />
      <Path
        d="M48 84a19 19 0 0 1-2-38a28 28 0 0 1 54-6a22 22 0 0 1 10 44z"
        fill="#FFFFFF"
      />
      <Circle cx="108" cy="84" r="17" fill="#FFCE1F" />
      <Path d="M103 77v14M113 77v14" fill="none" strokeWidth="3.5" />
      <Path d="M58 62h24M58 71h14" fill="none" />
      <Path
        d="M140 17Q140 24 147 24Q140 24 140 31Q140 24 133 24Q140 24 140 17Z"
        fill="#16150F"
        stroke="none"
      />
    </G>
  ),
};
