const parisDateFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Paris',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the calendar day in Europe/Paris of an instant, as `YYYY-MM-DD`. */
export function getParisDay(instant: number | Date): string {
  const [day, month, year] = parisDateFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the weekday of a `YYYY-MM-DD` day: 0 is Monday, 6 is Sunday. */
export function getWeekdayIndex(day: string): number {
  return (new Date(`${day}T00:00:00Z`).getUTCDay() + 6) % 7;
}
