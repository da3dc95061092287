import { z } from 'zod';

export const clockFormatSchema = z.enum(['device', '12h', '24h']);

export type ClockFormat = z.infer<typeof clockFormatSchema>;

/** A clock format once "device" has been looked up. */
export type Clock = Exclude<ClockFormat, 'device'>;

export type Settings = { clockFormat: ClockFormat };

export const DEFAULT_SETTINGS: Settings = { clockFormat: 'device' };
