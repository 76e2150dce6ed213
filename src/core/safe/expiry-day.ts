// The year comes first, since 03/04 is March in some countries and April in others.
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d\d?)[-/. ]+(\d\d?)\.?$/;
const DIGITS_ONLY = /^(\d{4})(\d\d)(\d\d)$/;

/** The start of that day on the phone's clock, or null for anything but a day of the calendar. */
export function parseDay(text: string): number | null {
  const typed = text.normalize('NFKC').trim();
  const [, year, month, day] = (YEAR_FIRST.exec(typed) ?? DIGITS_ONLY.exec(typed) ?? []).map(
    Number,
  );
  if (!year || !month || !day) return null;
  const date = new Date(year, month - 1, day);
  return date.getFullYear() === year && date.getMonth() === month - 1 ? date.getTime() : null;
}

export function dayText(time: number): string {
  const date = new Date(time);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

export function dayTextInMonths(now: number, months: number): string {
  const date = new Date(now);
  const day = date.getDate();
  date.setMonth(date.getMonth() + months);
  // A day that the month lacks has run over into the next one.
  if (date.getDate() !== day) date.setDate(0);
  return dayText(date.getTime());
}
