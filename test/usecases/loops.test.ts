import fc from 'fast-check';

import { REFUSALS } from '../../src/usecases/edits/edit';
import { saveTask } from '../../src/usecases/edits/saveTask';
import { createsLoop, loopingPredecessors, loopingSuccessors } from '../../src/usecases/loops';
import { hasLoop } from '../support/bruteForce';
import { draftFor, newDraft } from '../support/editing';
import { planOf } from '../support/plans';
import { anyPlan } from '../support/randomPlans';

/** A plan, with a Task form open on a saved or a new task and any ticks in its two lists. */
const anyOpenForm = anyPlan.chain((plan) => {
  const ids = plan.tasks.map(({ id }) => id);
  const ticks = fc.shuffledSubarray(ids, { maxLength: Math.min(ids.length, 2) });
  const id = fc.oneof(fc.constant(null), fc.constantFrom(...ids, null));
  return fc.tuple(fc.constant(plan), fc.record({ id, predecessorIds: ticks, successorIds: ticks }));
});

const loopsOnceSaved = (plan, { id, predecessorIds, successorIds }) =>
  hasLoop([
    ...plan.dependencies.filter((link) => link.predecessorId !== id && link.successorId !== id),
    ...predecessorIds.map((predecessorId) => ({ predecessorId, successorId: id })),
    ...successorIds.map((successorId) => ({ predecessorId: id, successorId })),
  ]);

it('refuses just those ticks in which brute force finds a loop', () => {
  fc.assert(
    fc.property(anyOpenForm, ([plan, links]) => {
      const loops = loopsOnceSaved(plan, links);
      const saved = saveTask(newDraft(links))(plan, { newId: () => 'new', now: 0 });

      expect(createsLoop(plan, links)).toBe(loops);
      expect(saved.refusal).toBe(loops ? REFUSALS.loop.refusal : undefined);
    }),
    { numRuns: 1000 },
  );
});

it('disables just those options whose tick would close a loop, counting unsaved ticks in both lists', () => {
  fc.assert(
    fc.property(anyOpenForm, ([plan, links]) => {
      fc.pre(!loopsOnceSaved(plan, links));
      const options = plan.tasks.map(({ id }) => id).filter((id) => id !== links.id);
      const closing = (list) =>
        new Set(options.filter((id) => loopsOnceSaved(plan, { ...links, [list]: [...links[list], id] })));

      expect(loopingPredecessors(plan, links)).toEqual(closing('predecessorIds'));
      expect(loopingSuccessors(plan, links)).toEqual(closing('successorIds'));
    }),
    { numRuns: 500 },
  );
});

describe('in the Gala', () => {
  const gala = planOf('Gala');
  const [tables, linens, centerpieces] = gala.tasks.map(({ id }) => id);

  it('keeps Tables from coming after Centerpieces, until Linens is unticked', () => {
    expect(loopingPredecessors(gala, draftFor(gala, 'Tables'))).toEqual(new Set([linens, centerpieces]));
    expect(loopingPredecessors(gala, draftFor(gala, 'Tables', { successorIds: [] }))).toEqual(new Set());
  });

  it.each(['predecessorIds', 'successorIds'])('refuses a task among its own %s', (list) => {
    expect(createsLoop(gala, draftFor(gala, 'Tables', { [list]: [tables] }))).toBe(true);
  });
});
