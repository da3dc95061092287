import { useCallback, useEffect, useRef, useState } from 'react';

import type { Write } from '../stores/write';

type WriteState = { busy: boolean; problem: string | null };

type Writer = WriteState & { run: (write: () => Write, onStored?: () => void) => Promise<void> };

/** Runs one write at a time for a control, so that a double tap makes one record, and keeps its problem to show. */
export const useWrite = (): Writer => {
  const [state, setState] = useState<WriteState>({ busy: false, problem: null });
  const locked = useRef(false);

  // Unlocks only once the result is on screen, so that no tap slips in before a saved form closes.
  useEffect(() => {
    if (!state.busy) locked.current = false;
  }, [state]);

  const run = useCallback<Writer['run']>(async (write, onStored) => {
    if (locked.current) return;
    locked.current = true;
    setState({ busy: true, problem: null });

    const failure = await write();
    if (!failure) onStored?.();
    setState({ busy: false, problem: failure?.refusal ?? null });
  }, []);

  return { ...state, run };
};
