import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Artwork } from './artwork';

export const flashcards: Artwork = {
  width: 240,
  height: 176,
  isFreeStanding: true,
  shapes: (
    <G
      stroke="#16150F"
      strokeWidth="2.5"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Circle cx="120" cy="90" r="82" fill="#E7E0FF" stroke="none" />
      <G transform="rotate(-16 120 150)">
        <Rect x="66" y="36" width="80" height="108" rx="12" fill="#FFC7A6" />
      </G>
      <G transform="rotate(14 120 150)">
        <Rect x="96" y="36" width="80" height="108" rx="12" fill="#B5E6C8" />
      </G>
      <Rect x="78" y="28" width="84" height="114" rx="12" fill="#FFFFFF" />
      <Circle cx="120" cy="72" r="23" fill="#FFCE1F" />
      <Path
        d="M123 58l-13 17h9l-2 11l13-17h-9z"
        fill="#16150F"
        strokeWidth="2"
      />
      <Path d="M98 110h44M106 122h28" fill="none" />
      <Path
        d="M26 34Q26 44 36 44Q26 44 26 54Q26 44 16 44Q26 44 26 34Z"
        fill="#16150F"
        stroke="none"
      />
      <Path
        d="M212 22Q212 30 220 30Q212 30 212 38Q212 30 204 30Q212 30 212 22Z"
        fill="#16150F"
        stroke="none"
      />
      <Path
        d="M214 117Q214 128 225 128Q214 128 214 139Q214 128 203 128Q214 128 214 117Z"
        fill="#FFCE1F"
        stroke="none"
      />
      <Circle cx="30" cy="126" r="5" fill="#FFCE1F" stroke="none" />
    </G>
  ),
};
