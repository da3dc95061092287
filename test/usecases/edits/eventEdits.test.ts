import fc from 'fast-check';

import { changeEvent, copyName, duplicatePlan, newPlan } from '../../../src/usecases/edits/eventEdits';
import { edited, linksOf, startOf } from '../../support/editing';
import { NOW, planOf, stamp } from '../../support/plans';
import { anyPlan } from '../../support/randomPlans';

const details = {
  name: 'Winter gala',
  targetStart: { wallTime: '2027-12-04T19:00', timeZone: 'America/Chicago' },
  clashWindowMin: 20,
  notes: 'Dock B',
};

it('starts an event with nothing in it', () => {
  expect(newPlan(details, { newId: () => 'new', now: NOW })).toEqual({
    event: { ...details, id: 'new', createdAt: NOW, updatedAt: NOW },
    vendors: [],
    tasks: [],
    dependencies: [],
  });
});

it('changes an event’s details, and its tasks follow the new start', () => {
  const gala = planOf('Gala');

  const plan = edited(gala, changeEvent(details));

  expect(plan).toEqual({ ...gala, event: { ...gala.event, ...details } });
  expect(startOf(plan, 'Tables')).toBe(Date.parse('2027-12-04T16:45-06:00'));
});

it('duplicates every vendor, task and link under new ids', () => {
  const partsOf = ({ vendors, tasks, dependencies }) => [...vendors, ...tasks, ...dependencies];
  const contentOf = (plan) => ({
    vendors: plan.vendors.map(({ name, colour }) => [name, colour]),
    tasks: plan.tasks.map(({ name, durationMin, vendorId }) => [
      name,
      durationMin,
      vendorId && plan.vendors.find(({ id }) => id === vendorId).name,
    ]),
    links: linksOf(plan),
  });

  fc.assert(
    fc.property(anyPlan, (original) => {
      const copy = edited(original, (plan) => duplicatePlan(plan, details, stamp));
      const ids = [original.event, copy.event, ...partsOf(original), ...partsOf(copy)].map(({ id }) => id);

      expect(copy.event).toMatchObject(details);
      expect(contentOf(copy)).toEqual(contentOf(original));
      expect(new Set(ids).size).toBe(ids.length);
      expect(partsOf(copy).filter(({ eventId }) => eventId !== copy.event.id)).toEqual([]);
    }),
  );
});

it.each([
  ['a short name', 'Gala', 'Gala copy'],
  ['a name that just fits', 'x'.repeat(75), `${'x'.repeat(75)} copy`],
  ['a name at the limit', '💐'.repeat(80), `${'💐'.repeat(75)} copy`],
  ['a name cut at a space', `${'x'.repeat(74)} ball`, `${'x'.repeat(74)} copy`],
])('names the copy of %s within 80 characters', (_kind, name, copied) => {
  expect(copyName(name)).toBe(copied);
});
