import { Platform } from 'react-native';

/** Tests for one platform, in a file that runs once for each. */
export const describeOn = (platform: 'android' | 'ios', name: string, tests: () => void): void => {
  if (Platform.OS === platform) {
    describe(name, tests);
  }
};
