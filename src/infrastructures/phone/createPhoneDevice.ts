import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform, Share } from 'react-native';
import { getTimeZone, uses24HourClock } from 'react-native-localize';

import type { Device } from '../../clients/device';
import { createOpSqliteDriver } from '../createOpSqliteDriver';
import { AndroidWallTimePicker } from './AndroidWallTimePicker';
import { IosWallTimePicker } from './IosWallTimePicker';

export const createPhoneDevice = (): Device => ({
  openDatabase: () => createOpSqliteDriver('backtime.sqlite'),
  keyValueStorage: createAsyncStorage('settings'),
  clipboard: { copy: async (text) => Clipboard.setString(text) },
  shareSheet: {
    share: async (message) => {
      await Share.share({ message });
    },
  },
  locale: { read: () => ({ timeZone: getTimeZone(), uses24HourClock: uses24HourClock() }) },
  WallTimePicker: Platform.OS === 'android' ? AndroidWallTimePicker : IosWallTimePicker,
});
