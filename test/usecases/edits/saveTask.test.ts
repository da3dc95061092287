import fc from 'fast-check';

import { REFUSALS } from '../../../src/usecases/edits/edit';
import { draftOf, saveTask } from '../../../src/usecases/edits/saveTask';
import { at, draftFor, edited, idOf, linksOf, manyTasks, namesOf, newDraft, startOf } from '../../support/editing';
import { planOf, stamp } from '../../support/plans';
import { anyPlanAndTask } from '../../support/randomPlans';

const gala = planOf('Gala');
const [tables, linens, centerpieces] = gala.tasks.map(({ id }) => id);

it('adds a task last, with its links both ways and its new vendor', () => {
  const draft = newDraft({ vendor: { name: 'AV' }, predecessorIds: [tables], successorIds: [linens] });

  const plan = edited(gala, saveTask(draft));

  expect(namesOf(plan.vendors)).toEqual(['Rentals', 'Florist', 'AV']);
  expect(plan.tasks[3]).toMatchObject({ name: 'Lighting', eventId: gala.event.id, vendorId: idOf(plan.vendors, 'AV') });
  expect(linksOf(plan)).toEqual(['Lighting → Linens', 'Linens → Centerpieces', 'Tables → Lighting', 'Tables → Linens']);
  expect(startOf(plan, 'Tables')).toBe(at('15:15'));
});

it('selects the vendor whose name was typed, whatever its case', () => {
  const plan = edited(gala, saveTask(newDraft({ vendor: { name: 'fLORIST' } })));

  expect(plan.vendors).toEqual(gala.vendors);
  expect(plan.tasks[3].vendorId).toBe(idOf(gala.vendors, 'Florist'));
});

it('changes a task in its place', () => {
  const draft = draftFor(gala, 'Linens', { name: 'Cloths', durationMin: 20, vendor: { id: null } });

  expect(edited(gala, saveTask(draft))).toEqual({
    ...gala,
    tasks: [gala.tasks[0], { ...gala.tasks[1], name: 'Cloths', durationMin: 20, vendorId: null }, gala.tasks[2]],
  });
});

it('changes nothing when a form is saved as it opened', () => {
  fc.assert(
    fc.property(anyPlanAndTask, ([plan, task]) => {
      expect(edited(plan, saveTask(draftOf(plan, task)))).toEqual(plan);
    }),
  );
});

it.each([
  ['unticks the only predecessor', { predecessorIds: [] }, ['Linens → Centerpieces']],
  ['unticks the only successor', { successorIds: [] }, ['Tables → Linens']],
  ['links a pair once', { predecessorIds: [tables, tables] }, ['Linens → Centerpieces', 'Tables → Linens']],
  [
    'turns both links round in one save',
    { predecessorIds: [centerpieces], successorIds: [tables] },
    ['Centerpieces → Linens', 'Linens → Tables'],
  ],
])('%s', (_what, ticks, links) => {
  expect(linksOf(edited(gala, saveTask(draftFor(gala, 'Linens', ticks))))).toEqual(links);
});

it.each([0, 1441, 1.5, NaN])('refuses a duration of %d', (durationMin) => {
  expect(saveTask(newDraft({ durationMin }))(gala, stamp).refusal).toMatch('1 to 1,440');
});

it.each([{ id: 'gone' }, { vendor: { id: 'gone' } }, { predecessorIds: ['gone'] }, { successorIds: ['gone'] }])(
  'refuses %j, which has been deleted',
  (fields) => {
    expect(saveTask(newDraft(fields))(gala, stamp)).toBe(REFUSALS.gone);
  },
);

it('takes the 300th task and refuses the 301st, but still changes the others', () => {
  const full = edited(planOf({ tasks: manyTasks(299) }), saveTask(newDraft()));

  expect(full.tasks).toHaveLength(300);
  expect(saveTask(newDraft())(full, stamp).refusal).toMatch('300 tasks');
  expect(edited(full, saveTask(draftFor(full, 'Task 1', { durationMin: 5 }))).tasks[0].durationMin).toBe(5);
});

it('takes the 100th typed vendor and refuses the 101st, but still finds a known one', () => {
  const typing = (name) => saveTask(newDraft({ vendor: { name } }));
  const full = edited(planOf({ tasks: manyTasks(99, 99) }), typing('AV'));

  expect(full.vendors).toHaveLength(100);
  expect(typing('Bar')(full, stamp).refusal).toMatch('100 vendors');
  expect(edited(full, typing('crew 7')).tasks.at(-1).vendorId).toBe(idOf(full.vendors, 'Crew 7'));
});
