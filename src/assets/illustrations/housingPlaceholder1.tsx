import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Artwork } from './artwork';

export const housingPlaceholder1: Artwork = {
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
      <Rect x="0" y="0" width="350" height="148" fill="#FFC7A6" stroke="none" />
      <Rect
        x="0"
        y="124"
        width="350"
        height="24"
        fill="#FFF4C4"
        stroke="none"
      />
      <Path d="M0 124h350" fill="none" />
      <Path d="M148 92V46a30 30 0 0 1 60 0v46z" fill="#B9D7FF" />
      <Circle cx="192" cy="48" r="8" fill="#FFCE1F" stroke="none" />
      <Path d="M178 16v76M148 60h60M142 92h72" fill="none" />
      <Rect x="22" y="72" width="10" height="60" rx="4" fill="#16150F" />
      <Rect x="32" y="98" width="102" height="24" rx="6" fill="#FFFFFF" />
      <Rect x="38" y="85" width="28" height="13" rx="6" fill="#FFFFFF" />
      <Path d="M70 92h56a8 8 0 0 1 8 8v22H70z" fill="#FFCE1F" />
      <Path d="M128 122v10" fill="none" />
      <Rect x="232" y="88" width="82" height="7" rx="3" fill="#16150F" />
      <Path d="M240 95v37M306 95v37" fill="none" />
      <Rect x="246" y="62" width="38" height="26" rx="4" fill="#FFFFFF" />
      <Path d="M302 88V60" fill="none" />
      <Path d="M291 60l5-16h12l5 16z" fill="#FFCE1F" />
      <Rect x="56" y="30" width="30" height="34" rx="3" fill="#FFFFFF" />
      <Circle cx="71" cy="47" r="7" fill="#D3C7FF" />
      <Path d="M322 114h18l-3 18h-12z" fill="#FFFFFF" />
      <Path d="M331 114c-12-8-8-22 0-30c8 8 12 22 0 30z" fill="#B5E6C8" />
    </G>
  ),
};
