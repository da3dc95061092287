import type { Plan } from '../../entities/plan';
import { savedLinks } from '../loops';
import { newLink, type Edit } from './edit';

/** The links that the task's predecessors lack to its successors, as [predecessor, successor]. */
export const bridgingLinks = (plan: Plan, taskId: string): [string, string][] => {
  const { predecessorIds, successorIds } = savedLinks(plan, taskId);
  const lacking = new Map(predecessorIds.map((id) => [id, new Set(successorIds)]));
  for (const { predecessorId, successorId } of plan.dependencies) lacking.get(predecessorId)?.delete(successorId);

  return [...lacking].flatMap(([from, targets]) => [...targets].map((to): [string, string] => [from, to]));
};

export const deleteTask =
  (taskId: string, { keepOrder }: { keepOrder: boolean }): Edit =>
  (plan, stamp) => {
    const bridges = keepOrder ? bridgingLinks(plan, taskId) : [];
    return {
      ...plan,
      tasks: plan.tasks.filter(({ id }) => id !== taskId),
      dependencies: plan.dependencies
        .filter(({ predecessorId, successorId }) => predecessorId !== taskId && successorId !== taskId)
        .concat(bridges.map(([from, to]) => newLink(plan.event.id, from, to, stamp))),
    };
  };
