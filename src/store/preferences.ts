import { create } from 'zustand';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | 'fr' | 'en';

export interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
}

interface PreferencesState extends Preferences {
  setTheme: (theme: ThemePreference) => void;
  setLanguage: (language: LanguagePreference) => void;
}

export const usePreferencesStore = create<PreferencesState>()(set => ({
  theme: 'system',
  language: 'system',
  setTheme: theme => set({ theme }),
  setLanguage: language => set({ language }),
}));
