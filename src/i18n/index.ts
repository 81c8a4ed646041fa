export type { Language } from '../locales';
export { applyFrenchSpacing, NARROW_NO_BREAK_SPACE } from './frenchSpacing';
export { i18n } from './instance';
export {
  getLanguage,
  resolveLanguage,
  startLanguageSync,
  useLanguage,
} from './language';
export { createMessage, translateMessage, type MessageKey } from './messages';
