import type { PostProcessorModule } from 'i18next';

/** The only no-break space that Metropolis has a glyph for. */
export const NARROW_NO_BREAK_SPACE = '\u202F';

/** Makes the spaces in numbers and next to French punctuation and unit signs unbreakable. */
export function applyFrenchSpacing(text: string): string {
  return text
    .replace(/\u00A0| (?=[?!:;»%€])/g, NARROW_NO_BREAK_SPACE)
    .replace(/(\d) (?=\d{3}\b)/g, `$1${NARROW_NO_BREAK_SPACE}`)
    .replace(/« /g, `«${NARROW_NO_BREAK_SPACE}`);
}

export const frenchSpacingPostProcessor: PostProcessorModule = {
  type: 'postProcessor',
  name: 'frenchSpacing',
  process: (value, _key, options, translator) =>
    (options.lng ?? translator.language) === 'fr'
      ? applyFrenchSpacing(value)
      : value,
};
