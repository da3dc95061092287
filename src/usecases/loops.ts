import type { Plan } from '../entities/plan';
import { buildNetwork, type Direction } from './taskNetwork';

/** The links that a task is about to have. Its id is null until it is first saved. */
export type TaskLinks = { id: string | null; predecessorIds: string[]; successorIds: string[] };

/** A depth-first search that passes over the task's saved links, since the new ones replace them. */
const reachableFrom = (plan: Plan, startIds: string[], toward: Direction, taskId: string | null): Set<string> => {
  const reached = new Set<string>();
  if (startIds.length === 0) return reached;

  const { indexOf, firstLink, nextLink, target } = buildNetwork(plan, toward);
  const seen = new Uint8Array(plan.tasks.length);
  const pending = startIds.flatMap((id) => indexOf.get(id) ?? []);
  for (const task of pending) seen[task] = 1;

  for (let task = pending.pop(); task !== undefined; task = pending.pop()) {
    const { id } = plan.tasks[task]!;
    if (id === taskId) continue;
    reached.add(id);
    for (let link = firstLink[task]!; link >= 0; link = nextLink[link]!) {
      const next = target[link]!;
      if (!seen[next]) pending.push(next);
      seen[next] = 1;
    }
  }
  return reached;
};

/** The tasks that would create a loop if this one came after them. */
export const loopingPredecessors = (plan: Plan, { id, successorIds }: Omit<TaskLinks, 'predecessorIds'>): Set<string> =>
  reachableFrom(plan, successorIds, 'successors', id);

/** The tasks that would create a loop if this one came before them. */
export const loopingSuccessors = (plan: Plan, { id, predecessorIds }: Omit<TaskLinks, 'successorIds'>): Set<string> =>
  reachableFrom(plan, predecessorIds, 'predecessors', id);

export const createsLoop = (plan: Plan, links: TaskLinks): boolean => {
  const looping = loopingPredecessors(plan, links);
  return (
    links.predecessorIds.some((id) => id === links.id || looping.has(id)) ||
    links.successorIds.some((id) => id === links.id)
  );
};

export const savedLinks = ({ dependencies }: Pick<Plan, 'dependencies'>, id: string): TaskLinks => {
  const links: TaskLinks = { id, predecessorIds: [], successorIds: [] };
  for (const { predecessorId, successorId } of dependencies) {
    if (successorId === id) links.predecessorIds.push(predecessorId);
    else if (predecessorId === id) links.successorIds.push(successorId);
  }
  return links;
};
