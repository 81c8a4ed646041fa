import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Artwork } from './artwork';

export const welcome: Artwork = {
  width: 350,
  height: 312,
  isFreeStanding: true,
  shapes: (
    <G
      stroke="#16150F"
      strokeWidth="2.5"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle
        cx="168"
        cy="160"
        r="138"
        fill="#FFFFFF"
        stroke="none"
        fillOpacity=".75"
      />
      <Circle cx="84" cy="86" r="30" fill="#FFCE1F" stroke="none" />
      <Path
        d="M38 104h52a13 13 0 0 0-12-17a17 17 0 0 0-32 2a8 8 0 0 0-8 15z"
        fill="#FFFFFF"
      />
      <Path d="M298 17l46 16.56l-46 16.56z" fill="#FFCE1F" />
      <Rect x="286" y="14" width="12" height="23.7" fill="#16150F" />
      <Rect x="286" y="37.7" width="12" height="23.7" fill="#FFFFFF" />
      <Rect x="286" y="61.4" width="12" height="23.7" fill="#16150F" />
      <Rect x="286" y="85" width="12" height="23.7" fill="#FFFFFF" />
      <Rect x="286" y="108.7" width="12" height="23.7" fill="#16150F" />
      <Path d="M286 132.4h12L292 148z" fill="#FFFFFF" />
      <Path
        d="M11 304V266a14 14 0 0 1 14-14h54a14 14 0 0 1 14 14V304z"
        fill="#D3C7FF"
      />
      <Path
        d="M93 304V226a14 14 0 0 1 14-14h54a14 14 0 0 1 14 14V304z"
        fill="#FFC7A6"
      />
      <Path
        d="M175 304V186a14 14 0 0 1 14-14h54a14 14 0 0 1 14 14V304z"
        fill="#B5E6C8"
      />
      <Path
        d="M257 304V146a14 14 0 0 1 14-14h54a14 14 0 0 1 14 14V304z"
        fill="#B9D7FF"
      />
      <Path d="M2 304h346" fill="none" />
      <Rect x="22" y="236" width="60" height="16" rx="4" fill="#FFFFFF" />
      <Path d="M32 236v16" fill="none" />
      <Rect x="28" y="220" width="52" height="16" rx="4" fill="#FFCE1F" />
      <Path d="M70 220v16" fill="none" />
      <G transform="rotate(-7 50 212)">
        <Rect x="24" y="201" width="52" height="16" rx="4" fill="#16150F" />
        <Path d="M34 209h18" fill="none" stroke="#FFFFFF" />
      </G>
      <G transform="translate(134 183) scale(.88)">
        <Path d="M-30 8v-8a30 30 0 0 1 60 0v8" fill="none" strokeWidth="7" />
        <Rect x="-39" y="0" width="18" height="32" rx="8" fill="#FFFFFF" />
        <Rect x="21" y="0" width="18" height="32" rx="8" fill="#FFFFFF" />
        <Path d="M-10 12v8M0 5v22M10 10v12" fill="none" strokeWidth="3" />
      </G>
      <G transform="translate(185 103) rotate(-6)">
        <Rect x="0" y="0" width="56" height="72" rx="7" fill="#FFFFFF" />
        <Circle cx="16" cy="18" r="7" fill="#FFCE1F" />
        <Path d="M30 15h16M30 22h10M10 38h36M10 48h36M10 58h22" fill="none" />
      </G>
      <G transform="translate(274 196)">
        <Path d="M15 8V5a5 5 0 0 1 5-5h8a5 5 0 0 1 5 5v3" fill="none" />
        <Rect x="0" y="8" width="48" height="34" rx="7" fill="#FFFFFF" />
        <Path d="M0 22h48" fill="none" />
        <Rect x="19" y="18" width="10" height="9" rx="2" fill="#FFCE1F" />
      </G>
      <Circle cx="216" cy="238" r="17" fill="#FFFFFF" />
      <Path d="M208 238l6 6l10-11" fill="none" />
      <Path
        d="M116 272v-8M128 272v-16M140 272v-24M152 272v-32"
        fill="none"
        strokeWidth="5"
      />
      <Path d="M36 273h32M36 284h20" fill="none" />
      <Path
        d="M50 186C58 146 84 130 110 140M140 138C144 96 166 80 190 88M222 84C232 56 250 46 274 50"
        fill="none"
        strokeDasharray="0.1 8"
        strokeWidth="3"
      />
      <Path
        d="M186 26Q186 36 196 36Q186 36 186 46Q186 36 176 36Q186 36 186 26Z"
        fill="#16150F"
        stroke="none"
      />
      <Path
        d="M24 145Q24 152 31 152Q24 152 24 159Q24 152 17 152Q24 152 24 145Z"
        fill="#16150F"
        stroke="none"
      />
      <Path
        d="M332 85Q332 92 339 92Q332 92 332 99Q332 92 325 92Q332 92 332 85Z"
        fill="#16150F"
        stroke="none"
      />
    </G>
  ),
};
