import { useTranslation } from 'react-i18next';
import type { Language } from '../locales';
import {
  usePreferencesStore,
  type LanguagePreference,
} from '../store/preferences';
import { i18n } from './instance';

/** `deviceLanguageTag` is a BCP 47 tag. Unsupported languages resolve to English. */
export function resolveLanguage(
  preference: LanguagePreference,
  deviceLanguageTag: string,
): Language {
  if (preference !== 'system') {
    return preference;
  }
  return deviceLanguageTag.split('-')[0] === 'fr' ? 'fr' : 'en';
}

/** Applies the language preference now and on each change. Returns the unsubscribe function. */
export function startLanguageSync(deviceLanguageTag: string): () => void {
  function applyPreference(): void {
    const language = resolveLanguage(
      usePreferencesStore.getState().language,
      deviceLanguageTag,
    );
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }

  applyPreference();
  return usePreferencesStore.subscribe(applyPreference);
}

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'fr';
}

export function useLanguage(): Language {
  // Subscribes the caller to language changes.
  useTranslation();
  return getLanguage();
}
