/** Uses the member's zone, because `Date` on Hermes keeps its offset after the zone changes. */
export function getLocalDate(now: Date, timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = formatter.format(now).split('/');
  return `${year}-${month}-${day}`;
}
