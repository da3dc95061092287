import { NativeModules } from 'react-native';

const sqlite = { open: jest.fn() };

const modules = {
  ActionSheetManager: { showShareActionSheetWithOptions: jest.fn() },
  OPSQLite: { install: () => Reflect.set(globalThis, '__OPSQLiteProxy', sqlite) },
  RNAsyncStorage: { getValues: jest.fn(), setValues: jest.fn(), removeValues: jest.fn() },
  RNCClipboard: { setString: jest.fn(), addListener: jest.fn(), removeListeners: jest.fn() },
  RNCDatePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: { open: jest.fn() },
  RNLocalize: { getTimeZone: jest.fn(), uses24HourClock: jest.fn() },
  ShareModule: { share: jest.fn() },
};

Object.assign(NativeModules, modules);

/** The libraries' native halves. Their JavaScript runs for real and looks these up as it loads, so import this first. */
export const native = { ...modules, sqlite };
