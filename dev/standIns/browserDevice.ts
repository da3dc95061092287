import type { Device } from '../../src/clients/device';
import { openBrowserDatabase } from './browserDatabase';
import { BrowserWallTimePicker } from './BrowserWallTimePicker';

export const browserDevice: Device = {
  openDatabase: openBrowserDatabase,
  keyValueStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  clipboard: { copy: (text) => navigator.clipboard.writeText(text) },
  shareSheet: {
    share: async (text) =>
      navigator.share({ text }).catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
      }),
  },
  locale: {
    read: () => {
      const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
      return { timeZone, uses24HourClock: !hour12 };
    },
  },
  WallTimePicker: BrowserWallTimePicker,
};
