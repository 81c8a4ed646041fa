import { i18n, resolveLanguage, startLanguageSync, translateMessage } from '.';
import { usePreferencesStore } from '../store/preferences';

test('French punctuation follows a narrow no-break space', () => {
  expect(i18n.t('discard.title', { lng: 'fr' })).toBe(
    'Abandonner les modifications\u202F?',
  );
});

test.each([
  ['fr-CA', 'fr'],
  ['de-DE', 'en'],
])('device language %s resolves to %s', (tag, expected) => {
  expect(resolveLanguage('system', tag)).toBe(expected);
});

test('changing the preference changes the language', () => {
  const stopSync = startLanguageSync('fr-FR');
  usePreferencesStore.getState().setLanguage('en');
  stopSync();
  expect(i18n.t('actions.back')).toBe('Back');
});

test('a message that is not a key is unchanged', () => {
  expect(translateMessage('Too long: a | b')).toBe('Too long: a | b');
});
