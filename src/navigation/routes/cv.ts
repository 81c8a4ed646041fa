import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type CvParamList = {
  CvEditor: { cvId: string };
};

export const CvTab = TemporaryScreen;

export const cvScreens: ScreenMap<CvParamList> = {
  CvEditor: { component: TemporaryScreen, path: 'cvs/:cvId' },
};
