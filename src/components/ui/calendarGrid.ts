export type CalendarMode = 'day' | 'month';

/** Adds `monthCount` to a `YYYY-MM` month. */
export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** Lists the twelve `YYYY-MM` months of the year that contains `month`. */
export function listMonthCells(month: string): string[] {
  return Array.from({ length: 12 }, (_, index) =>
    addMonths(`${month.slice(0, 4)}-01`, index),
  );
}

/** Lists the `YYYY-MM-DD` days of `month` on six weeks that start on Monday; other cells are null. */
export function listDayCells(month: string): (string | null)[] {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  const leadingCellCount = (firstDay.getUTCDay() + 6) % 7;
  return Array.from({ length: 42 }, (_, index) => {
    const date = new Date(firstDay);
    date.setUTCDate(index - leadingCellCount + 1);
    const day = date.toISOString().slice(0, 10);
    return day.startsWith(month) ? day : null;
  });
}
