export type LocaleReading = { timeZone: string; uses24HourClock: boolean };

export type Locale = { read: () => LocaleReading };
