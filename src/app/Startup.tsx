import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { NEWER_DATA } from '../repositories/eventStore';
import { Failure } from './components/Failure';
import { RuntimeScope, type Runtime } from './contexts/runtime';

type Props = { start: () => Promise<Runtime>; children: ReactNode };

const UNREADABLE = {
  title: "Couldn't open your events",
  message: 'Nothing has been changed or deleted. Check that this phone has free storage, then try again.',
};

const TOO_NEW = {
  title: 'Update Backtime',
  message: 'Your events were saved by a newer version. They are untouched, and will open once the app is updated.',
};

/** Opens the stored data before anything is shown, and offers a retry if it will not open. */
export const Startup = ({ start, children }: Props): ReactElement | null => {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [failure, setFailure] = useState<typeof UNREADABLE | null>(null);

  const attempt = useCallback(() => {
    setFailure(null);
    start().then(setRuntime, (error?: Error) => setFailure(error?.message === NEWER_DATA ? TOO_NEW : UNREADABLE));
  }, [start]);
  useEffect(attempt, [attempt]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runtime?.preferences.getState().resume();
    });
    return () => subscription.remove();
  }, [runtime]);

  if (failure) return <Failure {...failure} onRetry={attempt} />;
  return runtime && <RuntimeScope value={runtime}>{children}</RuntimeScope>;
};
