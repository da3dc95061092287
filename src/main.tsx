import type { ComponentType } from 'react';
import uuid from 'react-native-uuid';

import { App } from './app/App';
import type { Runtime } from './app/contexts/runtime';
import { createPlanner } from './app/stores/createPlanner';
import { createPreferences } from './app/stores/createPreferences';
import type { Device } from './clients/device';
import { createSettingsStore } from './infrastructures/createSettingsStore';
import { createSqlEventStore } from './infrastructures/sql/createSqlEventStore';
import type { Stamp } from './usecases/edits/edit';

const stamp = (): Stamp => ({ newId: () => uuid.v4(), now: Date.now() });

/** Puts the app together from the parts that an entry point hands in. */
export const createBacktime = ({ openDatabase, keyValueStorage, locale, ...clients }: Device): ComponentType => {
  const start = async (): Promise<Runtime> => {
    const preferences = await createPreferences(createSettingsStore(keyValueStorage), locale);
    const driver = await openDatabase();
    try {
      return { ...clients, preferences, planner: await createPlanner(await createSqlEventStore(driver), stamp) };
    } catch (error) {
      await driver.close();
      throw error;
    }
  };

  const Backtime = () => <App start={start} />;
  return Backtime;
};
