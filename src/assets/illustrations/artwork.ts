import type { ReactElement } from 'react';

export interface Artwork {
  width: number;
  height: number;
  /** True when dark outlines touch the page, so the dark theme needs a panel. */
  isFreeStanding: boolean;
  shapes: ReactElement;
}
