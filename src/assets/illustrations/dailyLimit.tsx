import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Artwork } from './artwork';

export const dailyLimit: Artwork = {
  width: 240,
  height: 168,
  isFreeStanding: true,
  shapes: (
    <G
      stroke="#16150F"
      strokeWidth="2.5"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx="120" cy="86" r="78" fill="#FFFFFF" stroke="none" />
      <G transform="translate(-2 6)">
        <Path
          d="M76 36v10c0 20 22 28 22 40s-22 20-22 40v10h60v-10c0-20-22-28-22-40s22-20 22-40V36z"
          fill="#B9D7FF"
        />
        <Path d="M76 136v-8c12 0 20-16 30-16s18 16 30 16v8z" fill="#FFCE1F" />
        <Path
          d="M106 92v10"
          fill="none"
          strokeDasharray="0.1 6"
          strokeWidth="3"
        />
        <Rect x="66" y="26" width="80" height="11" rx="5" fill="#16150F" />
        <Rect x="66" y="135" width="80" height="11" rx="5" fill="#16150F" />
      </G>
      <Path d="M170.5 59l38 13.68l-38 13.68z" fill="#FFCE1F" />
      <Rect x="161.5" y="56" width="9" height="16.9" fill="#16150F" />
      <Rect x="161.5" y="72.9" width="9" height="16.9" fill="#FFFFFF" />
      <Rect x="161.5" y="89.7" width="9" height="16.9" fill="#16150F" />
      <Rect x="161.5" y="106.6" width="9" height="16.9" fill="#FFFFFF" />
      <Rect x="161.5" y="123.4" width="9" height="16.9" fill="#16150F" />
      <Path d="M161.5 140.3h9L166 152z" fill="#FFFFFF" />
      <Path d="M44 152h152" fill="none" />
      <Path
        d="M32 40Q32 50 42 50Q32 50 32 60Q32 50 22 50Q32 50 32 40Z"
        fill="#16150F"
        stroke="none"
      />
      <Path
        d="M196 13Q196 20 203 20Q196 20 196 27Q196 20 189 20Q196 20 196 13Z"
        fill="#16150F"
        stroke="none"
      />
      <Circle cx="220" cy="116" r="5" fill="#FFCE1F" stroke="none" />
    </G>
  ),
};
