import { REFUSALS } from '../../../src/usecases/edits/edit';
import { countTasksOf, deleteVendor, leastUsedColour, saveVendor } from '../../../src/usecases/edits/vendorEdits';
import { edited, manyTasks, namesOf } from '../../support/editing';
import { planOf, stamp } from '../../support/plans';

const PRESETS = ['#55aef0', '#958ff0', '#f0707f', '#45c77f', '#35cfc7', '#f79a55', '#d688d9', '#b3d94a'];
const colour = PRESETS[7];

const gala = planOf('Gala');
const [rentals, florist] = gala.vendors;

it('adds a vendor last', () => {
  expect(edited(gala, saveVendor({ id: null, name: 'AV', colour })).vendors).toMatchObject([
    rentals,
    florist,
    { eventId: gala.event.id, name: 'AV', colour },
  ]);
});

it.each(['Hire firm', 'RENTALS'])('renames Rentals to %s and recolours them, with their tasks', (name) => {
  expect(edited(gala, saveVendor({ id: rentals.id, name, colour }))).toEqual({
    ...gala,
    vendors: [{ ...rentals, name, colour }, florist],
  });
});

it('refuses a name in use, whatever its case, for a new vendor or another one', () => {
  expect(saveVendor({ id: null, name: 'florist', colour })(gala, stamp)).toBe(REFUSALS.vendorNameTaken);
  expect(saveVendor({ id: rentals.id, name: 'FLORIST', colour })(gala, stamp)).toBe(REFUSALS.vendorNameTaken);
});

it('refuses to change a vendor who has been deleted', () => {
  expect(saveVendor({ id: 'gone', name: 'AV', colour })(gala, stamp)).toBe(REFUSALS.gone);
});

it('takes the 100th vendor and refuses the 101st, but still renames the others', () => {
  const full = edited(planOf({ tasks: manyTasks(99, 99) }), saveVendor({ id: null, name: 'AV', colour }));

  expect(full.vendors).toHaveLength(100);
  expect(saveVendor({ id: null, name: 'Bar', colour })(full, stamp).refusal).toMatch('100 vendors');
  expect(edited(full, saveVendor({ id: full.vendors[0].id, name: 'Bar', colour })).vendors[0].name).toBe('Bar');
});

it('offers each of the eight colours before any repeats, and a freed one first', () => {
  const vendors = [];
  while (vendors.length < 16) vendors.push({ colour: leastUsedColour(vendors) });

  expect(vendors.map((vendor) => vendor.colour)).toEqual([...PRESETS, ...PRESETS]);
  expect(leastUsedColour(vendors.filter((_, place) => place !== 3))).toBe(PRESETS[3]);
});

it('leaves a deleted vendor’s tasks unassigned and linked', () => {
  const plan = edited(gala, deleteVendor(rentals.id));

  expect(countTasksOf(gala, rentals.id)).toBe(2);
  expect(namesOf(plan.vendors)).toEqual(['Florist']);
  expect(plan.tasks.map(({ vendorId }) => vendorId)).toEqual([null, null, florist.id]);
  expect(plan.dependencies).toEqual(gala.dependencies);
});
