import { createStore, type StoreApi } from 'zustand';

import type { Locale, LocaleReading } from '../../clients/locale';
import { DEFAULT_SETTINGS, type Clock, type ClockFormat, type Settings } from '../../entities/settings';
import type { SettingsStore } from '../../repositories/settingsStore';
import { attemptWrite, type Write } from './write';

export type Preferences = Settings &
  LocaleReading & {
    /** When the app last came to the front. What depends on today's date is worked out again then. */
    resumedAt: number;
    setClockFormat: (clockFormat: ClockFormat) => Write;
    reset: () => Write;
    resume: () => void;
  };

export const clockOf = ({ clockFormat, uses24HourClock }: Preferences): Clock => {
  if (clockFormat !== 'device') return clockFormat;
  return uses24HourClock ? '24h' : '12h';
};

export const createPreferences = async (store: SettingsStore, locale: Locale): Promise<StoreApi<Preferences>> => {
  const settings = await store.load();
  const readDevice = () => ({ ...locale.read(), resumedAt: Date.now() });

  return createStore<Preferences>((set) => ({
    ...settings,
    ...readDevice(),
    setClockFormat: (clockFormat) => attemptWrite(() => store.save({ clockFormat }).then(() => set({ clockFormat }))),
    reset: () => attemptWrite(() => store.clear().then(() => set(DEFAULT_SETTINGS))),
    resume: () => set(readDevice()),
  }));
};
