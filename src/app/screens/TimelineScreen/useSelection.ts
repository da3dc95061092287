import { useCallback, useMemo, useState } from 'react';

import type { ScheduledPlan } from '../../../entities/schedule';
import { tasksByStart, type TaskEntry } from '../../../usecases/runSheet';
import { focusOn, timelineRows, type Focus } from '../../../usecases/timeline/rows';
import { useHeld } from '../../hooks/useHeld';

type Selection = {
  rows: TaskEntry[];
  /** A new value after every change and every tap, also a tap on the task that is already selected. */
  focus: Focus | null;
  select: (taskId: string | null) => void;
};

/** The rows, which keep their order for as long as one of them is selected. */
export const useSelection = (scheduled: ScheduledPlan): Selection => {
  const [tapped, setTapped] = useState<{ taskId: string } | null>(null);
  const ordered = useHeld(scheduled, tapped !== null);
  const order = useMemo(() => tasksByStart(ordered).map(({ task }) => task.id), [ordered]);
  const rows = useMemo(() => timelineRows(scheduled, order), [scheduled, order]);
  const { dependencies } = scheduled.plan;

  return {
    rows,
    focus: useMemo(() => tapped && focusOn(tapped.taskId, rows, dependencies), [tapped, rows, dependencies]),
    select: useCallback((taskId) => setTapped(taskId === null ? null : { taskId }), []),
  };
};
