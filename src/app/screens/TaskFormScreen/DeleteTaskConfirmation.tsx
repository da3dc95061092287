import { useMemo, useState, type ReactElement } from 'react';

import type { Plan, Task } from '../../../entities/plan';
import { bridgingLinks, deleteTask } from '../../../usecases/edits/deleteTask';
import { firstTwo } from '../../../usecases/phrases';
import { Confirmation } from '../../components/Confirmation';
import { usePlanner } from '../../contexts/runtime';
import { TickRow } from './TickRow';

type Props = { plan: Plan; task: Task; onClose: () => void; onDone: () => void };

export const DeleteTaskConfirmation = ({ plan, task, ...props }: Props): ReactElement => {
  const change = usePlanner((planner) => planner.change);
  const [keepOrder, setKeepOrder] = useState(false);
  const bridges = useMemo(() => bridgingLinks(plan, task.id), [plan, task]);

  const namesAt = (end: 0 | 1): string => {
    const ids = new Set(bridges.map((link) => link[end]));
    return firstTwo(
      plan.tasks.filter(({ id }) => ids.has(id)),
      ({ name }) => name,
    );
  };

  return (
    <Confirmation
      {...props}
      title={`Delete ${task.name}?`}
      message="The task and all its links will be removed."
      onConfirm={() => change(plan.event.id, deleteTask(task.id, { keepOrder }), { title: `Deleted ${task.name}` })}
    >
      {bridges.length > 0 && (
        <TickRow
          text={`Keep the order: ${namesAt(0)} before ${namesAt(1)}`}
          ticked={keepOrder}
          onPress={() => setKeepOrder(!keepOrder)}
        />
      )}
    </Confirmation>
  );
};
