import type { ReactElement } from 'react';

import { createBacktime } from '../src/main';
import { DevPanel } from './DevPanel';
import { browserDevice } from './standIns/browserDevice';
import { useDevState } from './devState';

const Backtime = createBacktime(browserDevice);

export const Page = (): ReactElement => {
  const stopped = useDevState((state) => state.stopped);
  const waitingForTab = useDevState((state) => state.waitingForTab);

  return (
    <>
      <main className="phone">
        {waitingForTab && <p>Backtime is open in another tab. Close that tab to use it here.</p>}
        <div className="app" hidden={waitingForTab}>
          {!stopped && <Backtime />}
        </div>
      </main>
      <DevPanel />
    </>
  );
};
