import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../store/preferences';
import { darkTheme, lightTheme, type Theme } from './themes';

export function useTheme(): Theme {
  const preference = usePreferencesStore(state => state.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
