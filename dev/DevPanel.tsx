import type { ReactElement } from 'react';

import { useDevState } from './devState';
import { SAMPLES } from './samples';
import { workbench } from './workbench';

export const DevPanel = (): ReactElement => {
  const { stopped, waitingForTab, failNextWrite } = useDevState();

  return (
    <aside className="dev-panel" aria-label="Development tools">
      <h2>Load a sample event</h2>
      {Object.entries(SAMPLES).map(([label, outline]) => (
        <button key={label} disabled={stopped || waitingForTab} onClick={() => workbench.addEvents([outline()])}>
          {label}
        </button>
      ))}
      <h2>Storage</h2>
      <button aria-pressed={failNextWrite} onClick={() => workbench.failNextWrite(!failNextWrite)}>
        Fail the next write
      </button>
    </aside>
  );
};
