import type { Language } from '../locales';

/** An instant, or a calendar `YYYY-MM-DD` day or `YYYY-MM` month. */
export type DateInput = Date | string | number;

export const LOCALE_TAGS: Record<Language, string> = {
  fr: 'fr-FR',
  en: 'en-GB',
};

const TIME_ZONE = 'Europe/Paris';
const DAY_MS = 86_400_000;

const DATE_STYLES = {
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonthNumeric: { day: '2-digit', month: '2-digit' },
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  monthYearShort: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  time: { hour: '2-digit', minute: '2-digit' },
  dateTime: {
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

// Constructing an Intl formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatParisDate(
  date: DateInput,
  style: DateStyle,
  language: Language,
): string {
  const cacheKey = `${language}:${style}`;
  let formatter = formatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(LOCALE_TAGS[language], {
      ...DATE_STYLES[style],
      timeZone: TIME_ZONE,
    });
    formatters.set(cacheKey, formatter);
  }
  // A calendar day parses as midnight UTC, which is the same day in Paris.
  const text = formatter.format(new Date(date));
  return language === 'fr' ? text.replace(/^1 /, '1er ') : text;
}

/** Returns the Europe/Paris calendar day of `date` as `YYYY-MM-DD`. */
export function getParisDay(date: DateInput): string {
  return formatParisDate(date, 'numeric', 'en').split('/').reverse().join('-');
}

/** Counts Europe/Paris calendar days; negative when `to` is earlier. */
export function countParisDays(from: DateInput, to: DateInput): number {
  return (Date.parse(getParisDay(to)) - Date.parse(getParisDay(from))) / DAY_MS;
}
