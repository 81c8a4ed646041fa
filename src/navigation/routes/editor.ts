import { TemporaryScreen } from '../TemporaryScreen';
import type { ScreenMap } from '../types';

export type EditorParamList = {
  EditorConsole: undefined;
};

export const editorScreens: ScreenMap<EditorParamList> = {
  EditorConsole: { component: TemporaryScreen },
};
