import fc from 'fast-check';

import { findOverlap } from '../../src/usecases/overlap';

const anyTask = fc.tuple(fc.nat(20), fc.integer({ min: 1, max: 8 })).map(([ls, length]) => ({ ls, lf: ls + length }));

it('agrees with a count of the tasks running at each minute', () => {
  fc.assert(
    fc.property(fc.array(anyTask, { maxLength: 6 }), (tasks) => {
      const running = Array.from(
        { length: 30 },
        (_, time) => tasks.filter(({ ls, lf }) => ls <= time && time < lf).length,
      );
      const from = running.findIndex((count) => count > 1);
      const byStart = [...tasks].sort((a, b) => a.ls - b.ls).map((times) => ({ times }));

      expect(findOverlap(byStart)).toEqual(from === -1 ? null : { from, mostAtOnce: Math.max(...running) });
    }),
    { numRuns: 500 },
  );
});
