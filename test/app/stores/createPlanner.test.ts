import { createPlanner } from '../../../src/app/stores/createPlanner';
import { changeDuration } from '../../../src/usecases/edits/changeDuration';
import { deleteTask } from '../../../src/usecases/edits/deleteTask';
import { REFUSALS } from '../../../src/usecases/edits/edit';
import { changeEvent, duplicatePlan } from '../../../src/usecases/edits/eventEdits';
import { saveTask } from '../../../src/usecases/edits/saveTask';
import { deleteVendor } from '../../../src/usecases/edits/vendorEdits';
import { at, draftFor, idOf, linksOf, namesOf, setDuration } from '../../support/editing';
import { openSqlStore } from '../../support/openSqlStore';
import { NOW, planOf, stamp } from '../../support/plans';
import { asContents, contentsOf, withLinksSorted } from '../../support/storedPlans';

const FAILED = { refusal: "Couldn't save, try again" };

const gala = planOf('Gala');
const wedding = planOf('Garden wedding');
const galaId = gala.event.id;
let store;
let planner;

const launch = async () => (await createPlanner(store, () => stamp)).getState;
const shown = (eventId = galaId) => planner().plans.get(eventId);
const durationsOf = ({ tasks }) => tasks.map(({ durationMin }) => durationMin);

const change = (edit, options?) => planner().change(galaId, edit, options);
const step = (name, byMin) =>
  change(
    changeDuration(idOf(gala.tasks, name), (durationMin) => durationMin + byMin),
    { runKey: name },
  );
const changeWedding = () => planner().change(wedding.event.id, setDuration(wedding, 'Set tables', 60));

const expectDurations = async (durations) => {
  expect(durationsOf(shown().plan)).toEqual(durations);
  expect(durationsOf(await store.loadPlan(galaId))).toEqual(durations);
};

beforeEach(async () => {
  store = await openSqlStore();
  planner = await launch();
  await planner().addPlan(gala);
  await planner().addPlan(wedding);
});

describe('loading', () => {
  it('lists the events at launch, and reads a plan once, when asked', async () => {
    const loadPlan = jest.spyOn(store, 'loadPlan');
    planner = await launch();
    expect(namesOf(planner().events).sort()).toEqual(['Gala', 'Garden wedding']);

    await Promise.all([planner().loadPlan(galaId), planner().loadPlan(galaId)]);

    expect(loadPlan.mock.calls).toEqual([[galaId]]);
    expect(shown().schedule.setupStart).toBe(at('15:45'));
  });

  it('rejects when a plan cannot be read, and can try again', async () => {
    planner = await launch();
    store.failStatement(2);

    await expect(planner().loadPlan(galaId)).rejects.toThrow('disk I/O error');
    expect(shown()).toBeUndefined();

    await planner().loadPlan(galaId);
    await expectDurations([60, 30, 45]);
  });
});

describe('a change', () => {
  it('shows at once, and resolves when it is stored', async () => {
    const writing = change(setDuration(gala, 'Tables', 90));
    expect(shown().schedule.setupStart).toBe(at('15:15'));

    expect(await writing).toBeNull();
    expect(store.statements.at(-1).sql).toBe('COMMIT');
    expect((await store.loadPlan(galaId)).event.updatedAt).toBe(NOW);
    await expectDurations([90, 30, 45]);
  });

  it.each([{ name: 'Winter gala' }, { targetStart: { wallTime: '2027-12-04T19:00', timeZone: 'America/Chicago' } }])(
    'of %j reaches the list of events',
    async (details) => {
      await change(changeEvent(details));

      expect(planner().events).toMatchObject([details, { name: 'Garden wedding' }]);
    },
  );

  it('that is refused says why, writes nothing and keeps the last change', async () => {
    await step('Tables', 5);
    const [before, written] = [planner(), store.statements.length];
    const looping = draftFor(gala, 'Tables', { predecessorIds: [idOf(gala.tasks, 'Centerpieces')] });

    expect(await change(saveTask(looping))).toBe(REFUSALS.loop);
    expect(planner()).toBe(before);
    expect(store.statements).toHaveLength(written);
  });
});

describe('Undo', () => {
  it('takes a change back for the next launch too', async () => {
    await changeWedding();
    expect(shown(wedding.event.id).schedule.setupStart).toBe(at('13:15'));

    expect(await planner().undo()).toBeNull();
    expect(planner().lastChange).toBeNull();

    planner = await launch();
    await planner().loadPlan(wedding.event.id);
    expect(shown(wedding.event.id).schedule.setupStart).toBe(at('13:30'));
  });

  it.each([
    ['a task and both its links', deleteTask(idOf(gala.tasks, 'Linens'), { keepOrder: false })],
    ['a task without the link that kept the order', deleteTask(idOf(gala.tasks, 'Linens'), { keepOrder: true })],
    ['a vendor with their tasks', deleteVendor(idOf(gala.vendors, 'Rentals'))],
  ])('brings back %s', async (_what, edit) => {
    await change(edit);
    expect(shown().plan.tasks).not.toEqual(gala.tasks);

    await planner().undo();

    expect(shown().plan).toEqual(gala);
    expect(await contentsOf(store)).toEqual(asContents([gala, wedding]));
  });

  it('is offered for a change with a title, even when nothing moves', async () => {
    await change(changeEvent({ notes: 'Dock B' }), { title: 'Added notes' });

    expect(planner().lastChange.title).toBe('Added notes');
  });

  it('takes back the last change only, also on a double tap', async () => {
    await change(setDuration(gala, 'Tables', 90));
    await change(setDuration(gala, 'Tables', 120));

    await Promise.all([planner().undo(), planner().undo()]);

    await expectDurations([90, 30, 45]);
  });

  it.each([
    ['a change that moves nothing', () => change(changeEvent({ notes: 'Dock B' }))],
    ['a new event', () => planner().addPlan(planOf('Product summit'))],
    ['deleting the event', () => planner().deleteEvent(galaId)],
    ['deleting everything', () => planner().deleteAll()],
    ['leaving the event', () => planner().dismissChange()],
  ])('does nothing after %s', async (_what, later) => {
    await step('Tables', 15);
    await later();
    const stored = await contentsOf(store);
    expect(planner().lastChange).toBeNull();

    await planner().undo();

    expect(await contentsOf(store)).toEqual(stored);
  });
});

describe('a run of steps', () => {
  it('adds up however fast the taps come, and is one change', async () => {
    await Promise.all([5, 15, 15, -5].map((byMin) => step('Tables', byMin)));

    await expectDurations([90, 30, 45]);
    expect(planner().lastChange).toMatchObject({
      before: { schedule: { setupStart: at('15:45') } },
      after: { schedule: { setupStart: at('15:15') } },
    });

    await planner().undo();
    await expectDurations([60, 30, 45]);
  });

  it('has nothing to tell when it ends where it began', async () => {
    await Promise.all([step('Tables', 5), step('Tables', -5)]);

    expect(planner().lastChange).toBeNull();
  });

  it('ends at a step on another task', async () => {
    await Promise.all([step('Tables', 5), step('Linens', 5), step('Tables', 5), planner().undo()]);

    await expectDurations([65, 35, 45]);
  });
});

describe('a failed write', () => {
  it('drops the changes pending behind it, and the next one works', async () => {
    store.failNextWrite();

    expect(await Promise.all([step('Tables', 5), step('Tables', 5), step('Linens', 5)])).toEqual([
      FAILED,
      FAILED,
      FAILED,
    ]);
    await expectDurations([60, 30, 45]);
    expect(planner().lastChange).toBeNull();

    expect(await step('Linens', 5)).toBeNull();
    await expectDurations([60, 35, 45]);
  });

  it.each([
    ['step', () => step('Tables', 5)],
    ['Undo', () => planner().undo()],
  ])('of a later %s leaves the stored change there to undo', async (_what, later) => {
    await step('Tables', 15);
    store.failNextWrite();

    expect(await later()).toEqual(FAILED);
    await expectDurations([75, 30, 45]);

    await planner().undo();
    await expectDurations([60, 30, 45]);
  });

  it('brings back no change bar once the planner has left the event', async () => {
    await step('Tables', 15);
    store.failNextWrite();

    await Promise.all([step('Linens', 5), planner().dismissChange()]);

    expect(planner().lastChange).toBeNull();
  });

  it('in one event leaves another’s later change as the one to undo', async () => {
    await step('Tables', 15);
    store.failNextWrite();

    expect(await Promise.all([changeWedding(), step('Linens', 5)])).toEqual([FAILED, null]);
    await planner().undo();

    await expectDurations([75, 30, 45]);
  });

  it.each([
    ['a new event', () => planner().addPlan(planOf('Product summit'))],
    ['a new name', () => change(changeEvent({ name: 'Winter gala' }))],
    ['a deletion', () => planner().deleteEvent(galaId)],
    ['deleting everything', () => planner().deleteAll()],
  ])('of %s leaves everything as it was', async (_what, write) => {
    const before = planner();
    store.failNextWrite();

    expect(await write()).toEqual(FAILED);
    expect(planner()).toEqual(before);
  });
});

describe('deleting', () => {
  it('everything empties the list and counts the wipe', async () => {
    expect(await planner().deleteAll()).toBeNull();

    expect(planner()).toMatchObject({ events: [], plans: new Map(), wipeCount: 1 });
    expect(await contentsOf(store)).toEqual([]);
  });

  it.each([
    ['an event', () => planner().deleteEvent(galaId), [wedding]],
    ['everything', () => planner().deleteAll(), []],
  ])('%s is not reversed by a change pending behind it', async (_what, remove, left) => {
    const outcomes = await Promise.all([remove(), change(changeEvent({ notes: 'Dock B' }))]);

    expect(await contentsOf(store)).toEqual(asContents(left));
    expect(outcomes).toEqual([null, FAILED]);
    expect(shown()).toBeUndefined();
  });
});

it('stores a duplicate with every link, and changing or deleting it leaves the original alone', async () => {
  const copy = duplicatePlan(wedding, { ...wedding.event, name: 'Garden wedding copy' }, stamp);
  const { id } = copy.event;
  await planner().addPlan(copy);
  expect(linksOf(await store.loadPlan(id))).toEqual(linksOf(wedding));

  for (const write of [
    () => planner().change(id, setDuration(copy, 'Set tables', 60)),
    () => planner().change(id, deleteTask(idOf(copy.tasks, 'Dress linens'), { keepOrder: true })),
    () => planner().change(id, deleteVendor(idOf(copy.vendors, 'Florist'))),
    () => planner().deleteEvent(id),
  ]) {
    expect(await write()).toBeNull();
    expect(withLinksSorted(await store.loadPlan(wedding.event.id))).toEqual(withLinksSorted(wedding));
    expect(shown(wedding.event.id).schedule.setupStart).toBe(at('13:30'));
  }
});
