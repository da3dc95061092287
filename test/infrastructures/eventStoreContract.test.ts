import fc from 'fast-check';

import { generateOutline } from '../../dev/samples/generateOutline';
import { eventNameRule, notesRule, taskNameRule } from '../../src/entities/rules';
import { duplicatePlan } from '../../src/usecases/edits/eventEdits';
import { saveTask } from '../../src/usecases/edits/saveTask';
import { createFakeEventStore } from '../fakes/createFakeEventStore';
import { edited, namesOf, newDraft } from '../support/editing';
import { EDITED_WEDDINGS, wedding } from '../support/kindsOfEdit';
import { openSqlStore } from '../support/openSqlStore';
import { NOW, planOf, stamp, task } from '../support/plans';
import { asContents, contentsOf, withLinksSorted } from '../support/storedPlans';

describe.each([
  ['the fake', createFakeEventStore],
  ['the SQL store', openSqlStore],
])('%s', (_name, open) => {
  const gala = planOf('Gala');
  let store;

  const add = (...plans) => Promise.all(plans.map((plan) => store.savePlan(null, plan)));
  const expectToHold = async (...plans) => expect(await contentsOf(store)).toEqual(asContents(plans));

  beforeEach(async () => {
    store = await open();
  });

  it('starts empty', async () => {
    expect(await store.listEvents()).toEqual([]);
    expect(await store.loadPlan(gala.event.id)).toBeNull();
  });

  it('lists its events, and loads each one whole', async () => {
    const empty = planOf({ tasks: [], notes: 'Dock B' });

    await add(gala, wedding, empty);

    expect(new Set(await store.listEvents())).toEqual(new Set([gala.event, wedding.event, empty.event]));
    await expectToHold(gala, wedding, empty);
  });

  it.each(EDITED_WEDDINGS)('stores %s, and its undoing, in that event alone', async (_kind, next) => {
    const copy = duplicatePlan(wedding, wedding.event, stamp);
    await add(wedding, copy);

    await store.savePlan(wedding, next);
    await expectToHold(next, copy);

    await store.savePlan(next, wedding);
    await expectToHold(wedding, copy);
  });

  it('stores an event at the limits with 5,000 links, and drops 4,000 of them at once', async () => {
    const fair = planOf(generateOutline('Trade fair', { tasks: 300, vendors: 100, links: 5000 }, 'storage'));
    const loosened = { ...fair, dependencies: fair.dependencies.slice(4000) };

    await add(fair);
    await expectToHold(fair);

    await store.savePlan(fair, loosened);
    await expectToHold(loosened);
  });

  it('deletes one event, also a second time', async () => {
    await add(gala, wedding);

    await store.deleteEvent(wedding.event.id);
    await store.deleteEvent(wedding.event.id);

    expect(await store.loadPlan(wedding.event.id)).toBeNull();
    await expectToHold(gala);
  });

  it('deletes everything, and can then be used again', async () => {
    await add(gala, wedding);

    await store.deleteAll();
    await expectToHold();

    await add(gala);
    await expectToHold(gala);
  });

  it.each([
    ['savePlan', [null, gala], [gala, wedding]],
    ['deleteEvent', [wedding.event.id], []],
    ['deleteAll', [], []],
  ])('rejects a failed %s, changes nothing, and takes it the next time', async (method, args, after) => {
    await add(wedding);
    store.failNextWrite();

    await expect(store[method](...args)).rejects.toThrow();
    await expectToHold(wedding);

    await store[method](...args);
    await expectToHold(...after);
  });

  it('answers calls made at once in their order', async () => {
    const { id } = gala.event;
    const emptied = { ...gala, tasks: [], dependencies: [] };

    const [, first, , second, , third] = await Promise.all([
      store.savePlan(null, gala),
      store.loadPlan(id),
      store.savePlan(gala, emptied),
      store.loadPlan(id),
      store.deleteEvent(id),
      store.loadPlan(id),
    ]);

    expect([withLinksSorted(first), second, third]).toEqual([withLinksSorted(gala), emptied, null]);
  });

  it('keeps the order of entry while the phone’s clock stands still or goes back', async () => {
    const names = ['Mix', 'Zip', 'Air', 'Tie', 'Cut'];
    const clock = [NOW, NOW, NOW - 3_600_000, NOW + 1, 0];
    let fallingId = 99;
    const plan = names.reduce(
      (grown, name, n) =>
        saveTask(newDraft({ name, vendor: { name } }))(grown, { newId: () => String(fallingId--), now: clock[n] }),
      planOf({ tasks: [] }),
    );
    const changed = edited(plan, saveTask(newDraft({ id: plan.tasks[0].id, name: 'Mix', durationMin: 5 })));

    await add(plan);
    await store.savePlan(plan, changed);

    const { tasks, vendors } = await store.loadPlan(plan.event.id);
    expect([namesOf(tasks), namesOf(vendors)]).toEqual([names, names]);
  });

  it.each([
    '007',
    '1e3',
    '1.50',
    'NULL',
    'Baker\'s "best"; -- ?, ?1 :a %_ \\',
    'Cafe\u0301 会場 زهور',
    '💐'.repeat(60),
  ])('keeps the text %j as text', async (text) => {
    const plan = planOf({ name: text, notes: text, tasks: [task(text, text, 30)] });

    await add(plan);

    await expectToHold(plan);
  });

  it('takes the longest of everything that the forms accept', async () => {
    const plan = planOf({
      name: '💐'.repeat(80),
      notes: '💐\n'.repeat(250),
      clashWindowMin: 120,
      wallTime: '2099-12-31T23:59',
      tasks: [task('Longest', null, 1440), task('Shortest', null, 1)],
    });

    await add(plan);

    await expectToHold(plan);
  });

  it('gives back any text that the forms accept', async () => {
    const anyText = fc.string({
      unit: fc.oneof(...['binary', 'binary-ascii', 'grapheme'].map((unit) => fc.string({ unit, maxLength: 1 }))),
    });

    await fc.assert(
      fc.asyncProperty(anyText, async (typed) => {
        const { data: name } = taskNameRule.safeParse(typed);
        fc.pre(name !== undefined);
        const plan = planOf({
          name: eventNameRule.parse(typed),
          notes: notesRule.parse(typed),
          tasks: [task(name, name, 30)],
        });

        await add(plan);

        expect(await store.loadPlan(plan.event.id)).toEqual(plan);
      }),
    );
  });
});
