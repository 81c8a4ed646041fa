import { G, Path, Rect } from 'react-native-svg';
import type { Artwork } from './artwork';

export const logo: Artwork = {
  width: 1024,
  height: 1024,
  isFreeStanding: false,
  shapes: (
    <>
      <Rect width="1024" height="1024" fill="#FFCE1F" />
      <G transform="translate(-8 0)">
        <Path d="M244 673l136-48v-77l-136 48Z" fill="#FFFFFF" />
        <Path
          d="M244 672l136-48v84L323 815a13 13 0 0 1-22 0L244 708ZM244 597V514a28 28 0 0 1 28-28h80a28 28 0 0 1 28 28V549Z"
          fill="#16150F"
        />
        <Path d="M444 673l136-48v-77l-136 48Z" fill="#FFFFFF" />
        <Path d="M444 523l136-48v-77l-136 48Z" fill="#FFFFFF" />
        <Path
          d="M444 672l136-48v84L523 815a13 13 0 0 1-22 0L444 708ZM444 522l136-48v75l-136 48ZM444 447V364a28 28 0 0 1 28-28h80a28 28 0 0 1 28 28V399Z"
          fill="#16150F"
        />
        <Path d="M644 673l136-48v-77l-136 48Z" fill="#FFFFFF" />
        <Path d="M644 523l136-48v-77l-136 48Z" fill="#FFFFFF" />
        <Path d="M644 373l136-48v-77l-136 48Z" fill="#FFFFFF" />
        <Path
          d="M644 672l136-48v84L723 815a13 13 0 0 1-22 0L644 708ZM644 522l136-48v75l-136 48ZM644 372l136-48v75l-136 48ZM644 297V214a28 28 0 0 1 28-28h80a28 28 0 0 1 28 28V249Z"
          fill="#16150F"
        />
      </G>
    </>
  ),
};
