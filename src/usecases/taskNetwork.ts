import type { Plan } from '../entities/plan';

export const NO_LINK = -1;

/**
 * A plan's links by task index, as one linked list a task: task `t` has link `firstLink[t]`,
 * then `nextLink[link]` until NO_LINK, and each link leads to task `target[link]`.
 */
export type TaskNetwork = {
  indexOf: Map<string, number>;
  firstLink: Int32Array;
  nextLink: Int32Array;
  target: Int32Array;
};

export type Direction = 'successors' | 'predecessors';

export const indexById = (records: { id: string }[]): Map<string, number> => {
  const indexOf = new Map<string, number>();
  for (let index = 0; index < records.length; index++) indexOf.set(records[index]!.id, index);
  return indexOf;
};

export const buildNetwork = ({ tasks, dependencies }: Plan, toward: Direction): TaskNetwork => {
  const indexOf = indexById(tasks);
  const firstLink = new Int32Array(tasks.length).fill(NO_LINK);
  const nextLink = new Int32Array(dependencies.length);
  const target = new Int32Array(dependencies.length);
  const forward = toward === 'successors';

  for (let link = 0; link < dependencies.length; link++) {
    const { predecessorId, successorId } = dependencies[link]!;
    const from = indexOf.get(forward ? predecessorId : successorId);
    const to = indexOf.get(forward ? successorId : predecessorId);
    if (from === undefined || to === undefined) throw new Error('A link names a task that is not in the plan');

    target[link] = to;
    nextLink[link] = firstLink[from]!;
    firstLink[from] = link;
  }
  return { indexOf, firstLink, nextLink, target };
};

/** Task indexes, each before all those that it links to. */
export const topologicalOrder = ({ firstLink, nextLink, target }: TaskNetwork): Int32Array => {
  const count = firstLink.length;
  const waitingOn = new Int32Array(count);
  for (let link = 0; link < target.length; link++) waitingOn[target[link]!]!++;

  const order = new Int32Array(count);
  let placed = 0;
  for (let task = 0; task < count; task++) if (waitingOn[task] === 0) order[placed++] = task;

  for (let position = 0; position < placed; position++) {
    for (let link = firstLink[order[position]!]!; link !== NO_LINK; link = nextLink[link]!) {
      const next = target[link]!;
      if (--waitingOn[next]! === 0) order[placed++] = next;
    }
  }
  if (placed < count) throw new Error('The links form a loop');
  return order;
};
