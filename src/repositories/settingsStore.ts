import type { Settings } from '../entities/settings';

export type SettingsStore = {
  load: () => Promise<Settings>;
  save: (settings: Settings) => Promise<void>;
  clear: () => Promise<void>;
};
