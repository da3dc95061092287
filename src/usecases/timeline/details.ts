import { dotted, firstTwo } from '../phrases';
import { leewayText, type TaskEntry } from '../runSheet';
import type { TimeLabels } from '../time/timeLabels';
import type { Focus } from './rows';

/** All that the chart draws for the selected task, in words. */
export const detailLines = (
  rows: TaskEntry[],
  { row, predecessors, successors }: Focus,
  labels: TimeLabels,
): string[] => {
  const { times, crew } = rows[row]!;
  const linked = (word: string, others: number[]) =>
    others.length === 0 ? '' : `${word} ${firstTwo(others, (other) => rows[other]!.task.name)}`;

  return [
    dotted(crew.name, labels.range(times.ls, times.lf), leewayText(times)),
    times.critical ? 'Any delay delays the event' : `Earliest possible start ${labels.time(times.es)}`,
    linked('After', predecessors),
    linked('Before', successors),
  ].filter(Boolean);
};
