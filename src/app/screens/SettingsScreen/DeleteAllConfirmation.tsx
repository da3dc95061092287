import type { ReactElement } from 'react';

import type { Refusal } from '../../../usecases/edits/edit';
import { Confirmation } from '../../components/Confirmation';
import { usePlanner, usePreferences } from '../../contexts/runtime';
import type { Write } from '../../stores/write';

type Props = { onClose: () => void; onDone: () => void };

/** Events and the clock are stored apart, so the second step can fail after the first has happened. */
const CLOCK_KEPT: Refusal = { refusal: "Your events are deleted, but the clock couldn't be reset. Try again." };

export const DeleteAllConfirmation = (props: Props): ReactElement => {
  const deleteEvents = usePlanner((planner) => planner.deleteAll);
  const resetClock = usePreferences((preferences) => preferences.reset);

  const deleteEverything = async (): Write => {
    const failure = await deleteEvents();
    if (failure) return failure;
    return (await resetClock()) && CLOCK_KEPT;
  };

  return (
    <Confirmation
      {...props}
      title="Delete all data?"
      message="Every event goes, with its tasks, vendors and links, and the clock follows the device again. This can't be undone."
      onConfirm={deleteEverything}
    />
  );
};
