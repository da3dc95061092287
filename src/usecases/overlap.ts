import type { TaskEntry } from './runSheet';

/** When two tasks first run at once, and the most that ever do. */
export type Overlap = { from: number; mostAtOnce: number };

/** Takes one vendor's tasks by latest start. */
export const findOverlap = (tasks: TaskEntry[]): Overlap | null => {
  const finishes = tasks.map(({ times }) => times.lf).sort((a, b) => a - b);
  let overlap: Overlap | null = null;
  let finished = 0;

  for (const [started, { times }] of tasks.entries()) {
    while (finishes[finished]! <= times.ls) finished++;
    const running = started + 1 - finished;
    if (running < 2) continue;
    overlap ??= { from: times.ls, mostAtOnce: running };
    overlap.mostAtOnce = Math.max(overlap.mostAtOnce, running);
  }
  return overlap;
};
