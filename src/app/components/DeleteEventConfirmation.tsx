import type { ReactElement } from 'react';

import type { EventHeading } from '../../entities/plan';
import { usePlanner } from '../contexts/runtime';
import { Confirmation } from './Confirmation';

type Props = { event: EventHeading; onClose: () => void; onDone?: () => void };

export const DeleteEventConfirmation = ({ event, ...props }: Props): ReactElement => {
  const deleteEvent = usePlanner((planner) => planner.deleteEvent);

  return (
    <Confirmation
      {...props}
      title={`Delete ${event.name}?`}
      message="Its tasks, vendors and links go with it. This can't be undone."
      onConfirm={() => deleteEvent(event.id)}
    />
  );
};
