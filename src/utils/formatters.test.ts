import { createFormatters, type Formatters } from './formatters';

const english = createFormatters('en');
const korean = createFormatters('ko');
const now = new Date(2027, 0, 10, 12, 0);

type FormatCase = [english: string, korean: string, formatValue: (format: Formatters) => string];

test.each<FormatCase>([
  ['7,240', '7,240', format => format.number(7240)],
  ['23.0', '23.0', format => format.number(23, 1)],
  ['2,450\u00a0P', '2,450\u00a0P', format => format.points(2450)],
  ['−1,500\u00a0P', '−1,500\u00a0P', format => format.signedPoints(-1500)],
  ['15 Jun 1990', '1990년 6월 15일', format => format.date('1990-06-15')],
  ['Sun, 10 Jan', '1월 10일 (일)', format => format.weekdayDate('2027-01-10')],
  ['January 2027', '2027년 1월', format => format.monthYear('2027-01-10')],
  ['4 – 10 Jan', '1월 4일 – 10일', format => format.dateRange('2027-01-04', '2027-01-10')],
  ['28 Dec – 3 Jan', '12월 28일 – 1월 3일', format => format.dateRange('2026-12-28', '2027-01-03')],
  ['Today, 09:12', '오늘 09:12', format => format.dateTime('2027-01-10T09:12', now)],
  ['Yesterday, 23:59', '어제 23:59', format => format.dateTime('2027-01-09T23:59', now)],
  [
    '20 Dec 2026, 21:30',
    '2026년 12월 20일 21:30',
    format => format.dateTime('2026-12-20T21:30', now),
  ],
  ['just now', '방금', format => format.relativeTime('2027-01-10T12:03', now)],
  ['2 min ago', '2분 전', format => format.relativeTime('2027-01-10T11:58', now)],
  ['1 hour ago', '1시간 전', format => format.relativeTime('2027-01-10T10:30', now)],
  ['3 days ago', '3일 전', format => format.relativeTime('2027-01-07T10:30', now)],
  ['7h 21m', '7시간 21분', format => format.duration(441)],
  ['8h', '8시간', format => format.duration(479.6)],
  ['45m', '45분', format => format.duration(45)],
  ['3:08', '3:08', format => format.countdown(188)],
])('formats %j in English and %j in Korean', (expectedEnglish, expectedKorean, formatValue) => {
  expect([formatValue(english), formatValue(korean)]).toEqual([expectedEnglish, expectedKorean]);
});
