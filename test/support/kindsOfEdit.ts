import { deleteTask } from '../../src/usecases/edits/deleteTask';
import { changeEvent } from '../../src/usecases/edits/eventEdits';
import { saveTask } from '../../src/usecases/edits/saveTask';
import { deleteVendor, saveVendor } from '../../src/usecases/edits/vendorEdits';
import { draftFor, idOf, newDraft, setDuration } from './editing';
import { planOf, stamp } from './plans';

export const wedding = planOf('Garden wedding');

const taskIds = (...names) => names.map((name) => idOf(wedding.tasks, name));
const [linens] = taskIds('Dress linens');
const florist = idOf(wedding.vendors, 'Florist');
const relink = (links) => saveTask(draftFor(wedding, 'Sound check', links));

const EDITS = {
  'changing the event': changeEvent({
    name: 'Autumn wedding',
    targetStart: { wallTime: '2027-10-02T16:30', timeZone: 'America/Chicago' },
    clashWindowMin: 0,
    notes: 'Dock B',
  }),
  'adding a vendor': saveVendor({ id: null, name: 'Valet', colour: '#b3d94a' }),
  'changing a vendor': saveVendor({ id: florist, name: 'Flowers', colour: '#b3d94a' }),
  'deleting a vendor': deleteVendor(florist),
  'adding a task with links and a new vendor': saveTask(
    newDraft({ vendor: { name: 'AV' }, predecessorIds: [linens], successorIds: taskIds('Room photos') }),
  ),
  'changing a duration': setDuration(wedding, 'Set tables', 60),
  'unticking the only predecessor': relink({ predecessorIds: [] }),
  'turning links round': relink({ predecessorIds: taskIds('Room photos'), successorIds: taskIds('Load in band') }),
  'linking a pair anew': (plan) => relink({})(relink({ predecessorIds: [] })(plan, stamp), stamp),
  'deleting a task': deleteTask(linens, { keepOrder: false }),
  'deleting a task and keeping the order': deleteTask(linens, { keepOrder: true }),
};

/** The wedding after each kind of edit, as [kind, plan]. */
export const EDITED_WEDDINGS = Object.entries(EDITS).map(([kind, edit]) => {
  const plan = edit(wedding, stamp);
  return [kind, { ...plan, event: { ...plan.event, updatedAt: wedding.event.updatedAt + 1 } }];
});
