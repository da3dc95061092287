import type { Clock } from '../../entities/settings';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

type DateParts = { weekday: string; day: number; month: string; year: number };

export const dateParts = (wall: number): DateParts => {
  const date = new Date(wall);
  return {
    weekday: WEEKDAYS[date.getUTCDay()]!,
    day: date.getUTCDate(),
    month: MONTHS[date.getUTCMonth()]!,
    year: date.getUTCFullYear(),
  };
};

/** "Sat 12 Jun 2027", without the year when that is `thisYear`. */
export const dateText = (wall: number, thisYear?: number): string => {
  const { weekday, day, month, year } = dateParts(wall);
  return `${weekday} ${day} ${month}${year === thisYear ? '' : ` ${year}`}`;
};

/** "17:05" or "5:05 PM". */
export const clockText = (wall: number, clock: Clock): string => {
  const date = new Date(wall);
  const hour = date.getUTCHours();
  const minute = String(date.getUTCMinutes()).padStart(2, '0');
  return clock === '24h'
    ? `${String(hour).padStart(2, '0')}:${minute}`
    : `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
};

/** "45 min", "2 h" or "2 h 45 min". */
export const spanText = (totalMin: number): string => {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};

export const zoneText = (timeZone: string): string => `${timeZone.replace(/_/g, ' ')} time`;
