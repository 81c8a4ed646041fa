export interface HighlightParts {
  wordsBefore: string[];
  /** Characters that touch the highlight and must stay on its line. */
  prefix: string;
  highlight: string;
  suffix: string;
  wordsAfter: string[];
  plainText: string;
}

const MARKED_SPAN = /^(.*)\*([^*]+)\*(.*)$/;
const LAST_WORD =
  /^(.*[ \u202F«(])?([^ \u202F«(]*[^ \u202F?!.…:;»)])([ \u202F?!.…:;»)]*)$/;

/** Splits `text` around its `*marked*` span or its last word. Returns null when it has none. */
export function splitHighlight(
  text: string,
  mode: 'marked' | 'lastWord',
): HighlightParts | null {
  const match = (mode === 'marked' ? MARKED_SPAN : LAST_WORD).exec(text);
  if (!match) {
    return null;
  }
  const [, before = '', highlight, after] = match;
  const wordsBefore = before.split(' ');
  const prefix = wordsBefore.pop() ?? '';
  const [suffix, ...wordsAfter] = after.split(' ');
  return {
    wordsBefore,
    prefix,
    highlight,
    suffix,
    wordsAfter,
    plainText: before + highlight + after,
  };
}
