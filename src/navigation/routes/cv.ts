import { CvEditorScreen } from '../../screens/cv/CvEditorScreen';
import { CvIdentityScreen } from '../../screens/cv/CvIdentityScreen';
import { CvItemScreen } from '../../screens/cv/CvItemScreen';
import { CvListScreen } from '../../screens/cv/CvListScreen';
import { CvPreviewScreen } from '../../screens/cv/CvPreviewScreen';
import type { CvSectionType } from '../../services/cv/cvContent';
import type { ScreenMap } from '../types';

export type CvParamList = {
  CvEditor: { cvId: string };
  CvIdentity: { cvId: string };
  /** Without `itemIndex`, the screen adds an entry. */
  CvItem: { cvId: string; sectionType: CvSectionType; itemIndex?: number };
  CvPreview: { cvId: string };
};

export const CvTab = CvListScreen;

export const cvScreens: ScreenMap<CvParamList> = {
  CvEditor: { component: CvEditorScreen, path: 'cvs/:cvId' },
  CvIdentity: { component: CvIdentityScreen },
  CvItem: { component: CvItemScreen },
  CvPreview: { component: CvPreviewScreen },
};
