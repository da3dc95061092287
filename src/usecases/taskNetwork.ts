import type { Plan } from '../entities/plan';

/**
 * A plan's links by task index, as one linked list a task: task `t` has link `firstLink[t]`, then `nextLink[link]`
 * until that is -1. Each link leads to task `target[link]`, and `incoming[t]` counts those that lead to `t`.
 */
export type TaskNetwork = {
  indexOf: Map<string, number>;
  firstLink: number[];
  nextLink: number[];
  target: number[];
  incoming: number[];
};

export type Direction = 'successors' | 'predecessors';

/** At an event's size, typed arrays take longer to allocate than they save. */
export const filled = (length: number, value: number): number[] => new Array<number>(length).fill(value);

export const indexById = (records: { id: string }[]): Map<string, number> => {
  const indexOf = new Map<string, number>();
  for (let index = 0; index < records.length; index++) indexOf.set(records[index]!.id, index);
  return indexOf;
};

export const buildNetwork = ({ tasks, dependencies }: Plan, toward: Direction): TaskNetwork => {
  const linkCount = dependencies.length;
  const indexOf = indexById(tasks);
  const firstLink = filled(tasks.length, -1);
  const incoming = filled(tasks.length, 0);
  const nextLink = new Array<number>(linkCount);
  const target = new Array<number>(linkCount);
  const forward = toward === 'successors';

  for (let link = 0; link < linkCount; link++) {
    const { predecessorId, successorId } = dependencies[link]!;
    const from = indexOf.get(forward ? predecessorId : successorId);
    const to = indexOf.get(forward ? successorId : predecessorId);
    if (from === undefined || to === undefined) throw new Error('A link names a task that is not in the plan');

    target[link] = to;
    incoming[to]!++;
    nextLink[link] = firstLink[from]!;
    firstLink[from] = link;
  }
  return { indexOf, firstLink, nextLink, target, incoming };
};
