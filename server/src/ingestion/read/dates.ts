import { TZDateMini } from '@date-fns/tz/date/mini';

/** A date as it was written. Without an offset it is in the season's time zone. */
export interface Moment {
  /** YYYY-MM-DD. */
  day: string;
  clock?: Clock;
}

export interface Clock {
  seconds: number;
  /** Minutes east of UTC. */
  offset?: number;
}

export type DateOrder = 'day first' | 'month first';

export const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** Serial dates from 2009 to 2064. */
const SERIAL_DATE = /^[45]\d{4}([.,]\d+)?$/;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const ZONES: Record<string, number> = { z: 0, utc: 0, gmt: 0, cet: 60, cest: 120 };
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const YEAR_LAST = /(?<![\d/.-])(\d\d?)([/.-]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/g;
const CLOCK =
  /^(\d\d?)[:h](\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?([ap]m)? ?(z|utc|gmt|cet|cest)? ?(?:([+-])(\d\d?):?(\d\d)?)?$/;

export function parseClock(text: string): Clock | undefined {
  const match = CLOCK.exec(text.toLowerCase());
  if (!match) return undefined;
  const [, hour, minute, second = 0, half, zone, sign, zoneHours, zoneMinutes = 0] = match;
  if (Number(hour) > (half ? 12 : 23) || Number(minute) > 59 || Number(second) > 59)
    return undefined;
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  const east = (sign === '-' ? -1 : 1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  return {
    seconds: hours * 3600 + Number(minute) * 60 + Number(second),
    offset: sign ? east : ZONES[zone ?? ''],
  };
}

/** A file writes all its dates one way, so a single 30/09 settles every 01/10 in the column. */
export function dateOrderOf(column: string[]): DateOrder | undefined {
  const dates = column.flatMap((text) => [...text.matchAll(YEAR_LAST)]);
  const dayFirst = dates.some(([, first, mark]) => Number(first) > 12 || mark === '.');
  const monthFirst = dates.some(([, , , second]) => Number(second) > 12);
  if (dayFirst === monthFirst) return undefined;
  return dayFirst ? 'day first' : 'month first';
}

function yearMonthDay(text: string, order?: DateOrder): (string | undefined)[] | 'ambiguous' {
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[ ,./-]+/)
    .filter(Boolean);
  const [first = '', second = '', third] = parts.map((part) =>
    part.replace(/(?<=\d)(st|nd|rd|th)$/, ''),
  );
  if (parts.length !== 3) return [];
  if (/^\d{4}$/.test(first)) return [first, second, third];
  if (/^\D/.test(first)) return [third, first, second];
  if (/^\D/.test(second) || order === 'day first' || first === second)
    return [third, second, first];
  return order ? [third, first, second] : 'ambiguous';
}

/** Converts a spreadsheet's serial date (days since its epoch) to ISO 8601, rounded to the minute. */
function formatSerialDate(days: number): string {
  const iso = new Date(SPREADSHEET_EPOCH + Math.round(days * 24 * 60) * 60_000).toISOString();
  return iso.slice(0, Number.isInteger(days) ? 10 : 16);
}

/** Returns undefined if `cell` is no date, and "ambiguous" if its day and month could be swapped. */
export function parseMoment(cell: string, order?: DateOrder): Moment | 'ambiguous' | undefined {
  if (SERIAL_DATE.test(cell)) return parseMoment(formatSerialDate(Number(cell.replace(',', '.'))));
  const text = cell.replace(WEEKDAY, '').toLowerCase();
  const [, date = text, time] = /^(.+?)(?:t| at | )(\d\d?[:h]\d\d.*)$/.exec(text) ?? [];
  const parts = yearMonthDay(date, order);
  if (parts === 'ambiguous') return parts;
  const [year = '', month = '', dayOfMonth = ''] = parts;
  const monthNumber = String(MONTHS.indexOf(month.slice(0, 3)) + 1 || month);
  const day = `${year.length === 2 ? '20' : ''}${year}-${monthNumber.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  if (!/^2\d{3}-\d\d-\d\d$/.test(day) || !new Date(day).toJSON()?.startsWith(day)) return undefined;
  if (time === undefined) return { day };
  const clock = parseClock(time);
  return clock && { day, clock };
}

/** A day without a time is its first instant. Seconds past 24 hours run into the next day. */
export function instantOf({ day, clock }: Moment, timeZone: string): Date {
  const seconds = clock?.seconds ?? 0;
  if (clock?.offset !== undefined)
    return new Date(Date.parse(day) + (seconds - clock.offset * 60) * 1000);
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(new TZDateMini(year, month - 1, date, 0, 0, seconds, timeZone).getTime());
}

export function dayOf(instant: Date, timeZone: string): string {
  const local = new TZDateMini(instant, timeZone);
  return new Date(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()))
    .toISOString()
    .slice(0, 10);
}
