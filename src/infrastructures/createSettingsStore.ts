import type { KeyValueStorage } from '../clients/keyValueStorage';
import { DEFAULT_SETTINGS, clockFormatSchema } from '../entities/settings';
import type { SettingsStore } from '../repositories/settingsStore';

const CLOCK_FORMAT_KEY = 'clockFormat';

export const createSettingsStore = (storage: KeyValueStorage): SettingsStore => ({
  load: async () => ({
    clockFormat: clockFormatSchema.catch(DEFAULT_SETTINGS.clockFormat).parse(await storage.getItem(CLOCK_FORMAT_KEY)),
  }),
  save: ({ clockFormat }) => storage.setItem(CLOCK_FORMAT_KEY, clockFormat),
  clear: () => storage.removeItem(CLOCK_FORMAT_KEY),
});
