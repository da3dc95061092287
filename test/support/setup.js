/* global jest */
require('react-native-gesture-handler/jestSetup');
require('fast-check').configureGlobal({ seed: Number(process.env.SEED ?? 20270612) });

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
