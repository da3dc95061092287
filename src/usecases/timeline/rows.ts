import type { Dependency } from '../../entities/plan';
import type { ScheduledPlan } from '../../entities/schedule';
import { savedLinks } from '../loops';
import { tasksByStart, type TaskEntry } from '../runSheet';

/** The selected task and those linked to it, as row numbers from the top down. */
export type Focus = { row: number; predecessors: number[]; successors: number[] };

/** By latest start, or in a held order of task ids for as long as the tasks are the same ones. */
export const timelineRows = (scheduled: ScheduledPlan, heldOrder: string[] = []): TaskEntry[] => {
  const entries = tasksByStart(scheduled);
  if (heldOrder.length !== entries.length) return entries;

  const entryById = new Map(entries.map((entry) => [entry.task.id, entry]));
  const held = heldOrder.map((taskId) => entryById.get(taskId));
  return held.every((entry) => entry !== undefined) ? held : entries;
};

export const focusOn = (taskId: string, rows: TaskEntry[], dependencies: Dependency[]): Focus | null => {
  const row = rows.findIndex(({ task }) => task.id === taskId);
  if (row < 0) return null;

  const rowsOf = (taskIds: string[]): number[] => {
    const wanted = new Set(taskIds);
    return rows.flatMap(({ task }, index) => (wanted.has(task.id) ? index : []));
  };
  const { predecessorIds, successorIds } = savedLinks({ dependencies }, taskId);
  return { row, predecessors: rowsOf(predecessorIds), successors: rowsOf(successorIds) };
};
