import { getLocales } from 'react-native-localize';

import type { Locale } from '../locale';

export const locale: Locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
