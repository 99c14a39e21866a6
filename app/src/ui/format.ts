const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** A figure with a true minus sign and thousands apart; a dash where it is unknown. */
export function figure(value: number | null | undefined, decimals = 1): string {
  if (value === null || value === undefined) return '–';
  const digits = (Math.abs(value) + 1e-9).toFixed(decimals);
  return (
    (value < 0 && Number(digits) > 0 ? '−' : '') + digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',')
  );
}

/** Points as the game counts them: a second decimal shows only where there is one. */
export const exact = (points: number | null | undefined): string =>
  figure(points, Math.round((points ?? 0) * 100) % 10 === 0 ? 1 : 2);

/** Whether `value` is displayed as anything but 0.0. */
export const isVisibleChange = (value: number): boolean => Math.abs(value) >= 0.05;

export const signed = (value: number): string =>
  (value > 0 && isVisibleChange(value) ? '+' : '') + figure(value);

export const percent = (share: number): string => `${Math.round(share * 100)}%`;

export function timeLeft(ms: number): string {
  const hours = Math.floor((ms % DAY) / HOUR);
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  if (ms >= DAY) return `${Math.floor(ms / DAY)}d ${hours}h`;
  if (ms >= HOUR) return `${hours}h ${minutes}m`;
  return ms >= MINUTE ? `${minutes}m` : 'under 1m';
}

/** "Thu 8 Jan, 19:59", in the phone's own time zone. */
export const moment = (time: string | number): string =>
  new Date(time).toLocaleString('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

export const day = (time: string | number): string =>
  new Date(time).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', year: 'numeric' });

/** A game day is a date of the season's calendar, the same for everyone. */
export const weekday = (gameDay: string): string =>
  new Date(gameDay).toLocaleDateString('en-GB', { weekday: 'long', timeZone: 'UTC' });
