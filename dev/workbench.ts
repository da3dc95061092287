import type { Plan } from '../src/entities/plan';
import { createSqlEventStore } from '../src/infrastructures/sql/createSqlEventStore';
import { useDevState } from './devState';
import { planFromOutline, type Outline } from './samples/outline';
import { openBrowserDatabase } from './standIns/browserDatabase';

const openStore = async () => createSqlEventStore(await openBrowserDatabase());

export const workbench = {
  /** Writes the events straight to the database, then restarts the app. */
  addEvents: async (outlines: Outline[]): Promise<void> => {
    useDevState.setState({ stopped: true, failNextWrite: false });
    try {
      const store = await openStore();
      for (const outline of outlines)
        await store.savePlan(
          null,
          planFromOutline(outline, () => crypto.randomUUID()),
        );
    } finally {
      useDevState.setState({ stopped: false });
    }
  },

  storedPlans: async (): Promise<(Plan | null)[]> => {
    const store = await openStore();
    return Promise.all((await store.listEvents()).map(({ id }) => store.loadPlan(id)));
  },

  failNextWrite: (failNextWrite: boolean = true): void => useDevState.setState({ failNextWrite }),
};
