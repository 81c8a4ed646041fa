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
/** A final number, with its thousands separators and its unit sign. */
const LAST_AMOUNT = /^(.* )?(−?\d[\d\u202F,.]*\u202F[\d%€]+)([\u202F?!.]*)$/;
const OPERATOR = /[=×≈≤≥√^]| [−+/<>] /;

function matchLastWord(text: string): RegExpExecArray | null {
  // The last term of a formula matters no more than the others.
  return OPERATOR.test(text)
    ? null
    : (LAST_AMOUNT.exec(text) ?? LAST_WORD.exec(text));
}

/** Splits `text` around its `*marked*` span or its last word. Returns null when it has none. */
export function splitHighlight(
  text: string,
  mode: 'marked' | 'lastWord',
): HighlightParts | null {
  const match =
    mode === 'marked' ? MARKED_SPAN.exec(text) : matchLastWord(text);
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
