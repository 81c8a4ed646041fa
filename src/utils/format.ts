import {
  i18n,
  NARROW_NO_BREAK_SPACE,
  useLanguage,
  type Language,
} from '../i18n';
import {
  countParisDays,
  formatParisDate,
  getParisDay,
  LOCALE_TAGS,
  type DateInput,
  type DateStyle,
} from './formatDate';

export { countParisDays, getParisDay, type DateInput, type DateStyle };

export interface Formatters {
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** `ratio` 0.78 gives "78 %". */
  formatPercent: (ratio: number) => string;
  /** Whole amounts have no decimals. */
  formatEuros: (euros: number) => string;
  formatDate: (date: DateInput, style?: DateStyle) => string;
  /** "Il y a 2 h", "Hier", then the date after a week. */
  formatRelativeTime: (date: DateInput, now?: DateInput) => string;
  /** "45 s", "7 min", "1 h 52". */
  formatDuration: (seconds: number) => string;
  /** "0:24", "11:42", "1:59:30". */
  formatClock: (seconds: number) => string;
  formatByteSize: (byteCount: number) => string;
}

const BYTE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'] as const;

function joinUnit(value: number | string, unit: string): string {
  return `${value}${NARROW_NO_BREAK_SPACE}${unit}`;
}

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatDuration(seconds: number): string {
  if (Math.round(seconds) < 60) {
    return joinUnit(Math.max(Math.round(seconds), 0), 's');
  }
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) {
    return joinUnit(minutes, 'min');
  }
  const hours = joinUnit(Math.floor(minutes / 60), 'h');
  return minutes % 60 === 0 ? hours : joinUnit(hours, padDigits(minutes % 60));
}

function formatClock(seconds: number): string {
  const wholeSeconds = Math.max(Math.floor(seconds), 0);
  const minutes = Math.floor(wholeSeconds / 60);
  const prefix =
    minutes < 60
      ? minutes
      : `${Math.floor(minutes / 60)}:${padDigits(minutes % 60)}`;
  return `${prefix}:${padDigits(wholeSeconds % 60)}`;
}

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatWithOptions(
    value: number,
    options: Intl.NumberFormatOptions,
  ): string {
    const cacheKey = JSON.stringify(options);
    const format =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(LOCALE_TAGS[language], options);
    numberFormats.set(cacheKey, format);
    return format.format(value).replace(/\u00A0/g, NARROW_NO_BREAK_SPACE);
  }

  function formatNumber(value: number, maximumFractionDigits = 2): string {
    return formatWithOptions(value, { maximumFractionDigits });
  }

  function formatRelativeTime(
    date: DateInput,
    now: DateInput = Date.now(),
  ): string {
    const minutes = Math.floor(
      (new Date(now).getTime() - new Date(date).getTime()) / 60_000,
    );
    if (minutes < 60) {
      return minutes < 1
        ? t('time.now')
        : t('time.minutesAgo', { value: minutes });
    }
    const dayCount = countParisDays(date, now);
    if (dayCount === 0) {
      return t('time.hoursAgo', { value: Math.floor(minutes / 60) });
    }
    if (dayCount < 7) {
      return dayCount === 1
        ? t('time.yesterday')
        : t('time.daysAgo', { value: dayCount });
    }
    const isSameYear =
      getParisDay(date).slice(0, 4) === getParisDay(now).slice(0, 4);
    return formatParisDate(
      date,
      isSameYear ? 'dayMonthShort' : 'numeric',
      language,
    );
  }

  return {
    formatNumber,
    formatRelativeTime,
    formatDuration,
    formatClock,
    formatPercent: ratio =>
      formatWithOptions(ratio, { style: 'percent', maximumFractionDigits: 0 }),
    formatEuros: euros => {
      const digitCount = Number.isInteger(euros) ? 0 : 2;
      return formatWithOptions(euros, {
        style: 'currency',
        currency: 'EUR',
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      });
    },
    formatDate: (date, style = 'long') =>
      formatParisDate(date, style, language),
    formatByteSize: byteCount => {
      const exponent = Math.min(
        Math.floor(Math.log10(Math.max(byteCount, 1)) / 3),
        BYTE_UNITS.length - 1,
      );
      return joinUnit(
        formatNumber(byteCount / 1000 ** exponent, exponent < 2 ? 0 : 1),
        t(`units.${BYTE_UNITS[exponent]}`),
      );
    },
  };
}

export const formattersByLanguage: Record<Language, Formatters> = {
  fr: createFormatters('fr'),
  en: createFormatters('en'),
};

export function useFormat(): Formatters {
  return formattersByLanguage[useLanguage()];
}
