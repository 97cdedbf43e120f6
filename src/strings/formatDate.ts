import { MS_PER_DAY } from '../domain/deletedBranch';

// The app's text is English, so names come from these lists; Intl would cross into Java per card.
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

// The device's locale chooses between the 12-hour and the 24-hour clock.
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

function countDaysAgo(date: Date): number {
  return getDayNumber(new Date()) - getDayNumber(date);
}

function formatDayAndMonth(date: Date, monthStyle: 'short' | 'long'): string {
  const monthName = MONTH_NAMES[date.getMonth()] ?? '';
  return `${date.getDate()} ${monthStyle === 'short' ? monthName.slice(0, 3) : monthName}`;
}

function getYearSuffix(date: Date): string {
  return date.getFullYear() === new Date().getFullYear() ? '' : ` ${date.getFullYear()}`;
}

export function formatTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

/** "8 Jan 2027" */
export function formatFullDate(timestamp: string): string {
  const date = new Date(timestamp);
  return `${formatDayAndMonth(date, 'short')} ${date.getFullYear()}`;
}

/** "9:12", "Yesterday", "Mon" or "3 Jan" */
export function formatCardDate(timestamp: string): string {
  const date = new Date(timestamp);
  const daysAgo = countDaysAgo(date);
  if (daysAgo === 0) return formatTime(timestamp);
  if (daysAgo === 1) return 'Yesterday';
  if (daysAgo > 1 && daysAgo < 7) return WEEKDAY_NAMES[date.getDay()] ?? '';
  return daysAgo > 0 && daysAgo < 330
    ? formatDayAndMonth(date, 'short')
    : formatFullDate(timestamp);
}

/** "Today", "Yesterday" or "6 January" */
export function formatDay(timestamp: string): string {
  const date = new Date(timestamp);
  const daysAgo = countDaysAgo(date);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return formatDayAndMonth(date, 'long') + getYearSuffix(date);
}

/** "Today, 9:12" */
export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)}, ${formatTime(timestamp)}`;
}

/** "today, 9:12", for use inside a sentence. */
export function formatDayAndTimeInline(timestamp: string): string {
  const text = formatDayAndTime(timestamp);
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** "2027-01-08", in local time. */
export function formatFileDate(date: Date): string {
  return new Date(getDayNumber(date) * MS_PER_DAY).toISOString().slice(0, 10);
}
