import type { Clipboard } from './clipboard';
import type { KeyValueStorage } from './keyValueStorage';
import type { Locale } from './locale';
import type { ShareSheet } from './shareSheet';
import type { SqlDriver } from './sqlDriver';
import type { WallTimePicker } from './wallTimePicker';

/** Everything that an entry point hands to the app. */
export type Device = {
  openDatabase: () => Promise<SqlDriver>;
  keyValueStorage: KeyValueStorage;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  locale: Locale;
  WallTimePicker: WallTimePicker;
};
