import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { i18n, type Language } from '../i18n';

/** A `Date`, an RFC 3339 instant, or a `YYYY-MM-DD` date, which no time zone shifts. */
export type DateInput = Date | string;

export interface Formatters {
  language: Language;
  number(value: number, decimalCount?: number): string;
  points(value: number): string;
  signedPoints(value: number): string;
  date(input: DateInput): string;
  monthDay(input: DateInput): string;
  weekdayDate(input: DateInput): string;
  monthYear(input: DateInput): string;
  month(input: DateInput): string;
  weekday(input: DateInput): string;
  weekdayInitial(input: DateInput): string;
  time(input: DateInput): string;
  dateTime(input: DateInput, now?: Date): string;
  dateRange(from: DateInput, to: DateInput): string;
  relativeTime(input: DateInput, now?: Date): string;
  duration(minutes: number): string;
  countdown(seconds: number): string;
  localized(text: Record<Language, string>): string;
}

const DATE_PATTERNS = {
  en: {
    date: 'd MMM yyyy',
    monthDay: 'd MMM',
    weekdayDate: 'EEE, d MMM',
    monthYear: 'MMMM yyyy',
    rangeStartInMonth: 'd',
    rangeEndInMonth: 'd MMM',
  },
  ko: {
    date: 'yyyy년 M월 d일',
    monthDay: 'M월 d일',
    weekdayDate: 'M월 d일 (EEE)',
    monthYear: 'yyyy년 M월',
    rangeStartInMonth: 'M월 d일',
    rangeEndInMonth: 'd일',
  },
};

const MAX_RELATIVE_DAYS = 7;

function toDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : input;
}

/** The space is non-breaking, so that the unit never wraps away from its number. */
const POINTS_SUFFIX = '\u00a0P';

export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language, 'common');
  const patterns = DATE_PATTERNS[language];
  const locale = language === 'ko' ? ko : enUS;
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const numberFormats = new Map<number | undefined, Intl.NumberFormat>();

  function formatDate(input: DateInput, pattern: string): string {
    return format(toDate(input), pattern, { locale });
  }

  function formatNumber(value: number, decimalCount?: number): string {
    const numberFormat =
      numberFormats.get(decimalCount) ??
      new Intl.NumberFormat(language, {
        minimumFractionDigits: decimalCount ?? 0,
        maximumFractionDigits: decimalCount ?? 2,
      });
    numberFormats.set(decimalCount, numberFormat);
    return numberFormat.format(value);
  }

  function formatDay(date: Date, now: Date): string {
    switch (differenceInCalendarDays(now, date)) {
      case 0:
        return t('today');
      case 1:
        return t('yesterday');
      default:
        return formatDate(date, isSameYear(date, now) ? patterns.weekdayDate : patterns.date);
    }
  }

  function formatRelativeTime(input: DateInput, now = new Date()): string {
    const minuteCount = differenceInMinutes(now, toDate(input));
    if (minuteCount < 1) {
      return t('time.justNow');
    }
    if (minuteCount < 60) {
      return t('time.minutesAgo', { count: minuteCount });
    }
    if (minuteCount < 24 * 60) {
      return t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
    }
    const dayCount = differenceInCalendarDays(now, toDate(input));
    return dayCount <= MAX_RELATIVE_DAYS
      ? t('time.daysAgo', { count: dayCount })
      : formatDate(input, patterns.date);
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    const hoursText = `${hours}${t('time.hourUnit')}`;
    const minutesText = `${minutes}${t('time.minuteUnit')}`;
    if (hours === 0) {
      return minutesText;
    }
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  return {
    language,
    number: formatNumber,
    points: value => `${formatNumber(value)}${POINTS_SUFFIX}`,
    signedPoints: value =>
      `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}${POINTS_SUFFIX}`,
    date: input => formatDate(input, patterns.date),
    monthDay: input => formatDate(input, patterns.monthDay),
    weekdayDate: input => formatDate(input, patterns.weekdayDate),
    monthYear: input => formatDate(input, patterns.monthYear),
    month: input => formatDate(input, 'MMM'),
    weekday: input => formatDate(input, 'EEE'),
    weekdayInitial: input => formatDate(input, 'EEEEE'),
    time: input => formatDate(input, 'HH:mm'),
    dateTime: (input, now = new Date()) =>
      t('time.dateTime', { day: formatDay(toDate(input), now), time: formatDate(input, 'HH:mm') }),
    dateRange: (from, to) =>
      isSameMonth(toDate(from), toDate(to))
        ? `${formatDate(from, patterns.rangeStartInMonth)} – ${formatDate(to, patterns.rangeEndInMonth)}`
        : `${formatDate(from, patterns.monthDay)} – ${formatDate(to, patterns.monthDay)}`,
    relativeTime: formatRelativeTime,
    duration: formatDuration,
    countdown: seconds => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`,
    localized: text => text[language],
  };
}
