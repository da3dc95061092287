export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const minutesBetween = (from: number, to: number): number => (to - from) / MINUTE;
