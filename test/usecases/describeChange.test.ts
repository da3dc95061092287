import { withSchedule } from '../../src/usecases/computeSchedule';
import { describeChange } from '../../src/usecases/describeChange';
import { deleteTask } from '../../src/usecases/edits/deleteTask';
import { changeEvent } from '../../src/usecases/edits/eventEdits';
import { saveTask } from '../../src/usecases/edits/saveTask';
import { deleteVendor } from '../../src/usecases/edits/vendorEdits';
import { at, edited, idOf, newDraft, setDuration } from '../support/editing';
import { NOW, planOf, task } from '../support/plans';

const gala = planOf('Gala');
const wedding = planOf('Garden wedding');

const report = (plan, edit, { clock = '24h', now = NOW } = {}) => {
  const told = describeChange(withSchedule(plan), withSchedule(edited(plan, edit)), clock, now);
  return { ...told, arrivals: told.arrivals.map(({ vendor, shift }) => `${vendor.name} ${shift}`) };
};

const moveTo = (wallTime) => changeEvent({ targetStart: { wallTime, timeZone: 'America/Chicago' } });

it('moves Lighting and Rentals, and nobody else, when Set tables goes from 45 to 60', () => {
  expect(report(wedding, setDuration(wedding, 'Set tables', 60))).toEqual({
    setup: 'Setup 13:30 → 13:15',
    tally: '2 arrivals moved',
    arrivals: ['Lighting 13:30 → 13:15', 'Rentals 14:00 → 13:45'],
    newClashes: [],
    clashWarning: '',
    pastWarning: '',
  });
});

it('follows the 12-hour clock, and marks a start that moves to the day before', () => {
  expect(report(gala, setDuration(gala, 'Tables', 1020), { clock: '12h' }).setup).toBe(
    'Setup 3:45 PM → 11:45 PM (day before)',
  );
});

it('gives dates when the event’s day changes, and only then', () => {
  expect(report(gala, moveTo('2027-06-13T18:00'))).toMatchObject({
    setup: 'Setup Sat 12 Jun, 15:45 → Sun 13 Jun, 15:45',
    arrivals: ['Rentals Sat 12 Jun, 15:45 → Sun 13 Jun, 15:45', 'Florist Sat 12 Jun, 17:15 → Sun 13 Jun, 17:15'],
  });
  expect(report(gala, moveTo('2028-06-12T18:00')).setup).toBe('Setup Sat 12 Jun, 15:45 → Mon 12 Jun 2028, 15:45');
  expect(report(gala, moveTo('2027-06-13T01:00')).setup).toBe('Setup Sat 12 Jun, 15:45 → Sat 12 Jun, 22:45');
  expect(report(gala, moveTo('2027-06-12T23:00')).setup).toBe('Setup 15:45 → 20:45');
});

it('says so when the setup start moves into the past', () => {
  const longer = setDuration(gala, 'Tables', 90);

  expect(report(gala, longer, { now: at('15:16') }).pastWarning).toMatch('in the past');
  expect(report(gala, longer, { now: at('15:15') }).pastWarning).toBe('');
  expect(report(gala, setDuration(gala, 'Tables', 30), { now: at('16:00') }).pastWarning).toBe('');
});

it('names one new clash, the earlier vendor first', () => {
  expect(report(gala, saveTask(newDraft({ vendor: { name: 'AV' }, durationMin: 50 })))).toMatchObject({
    setup: '',
    tally: '1 new arrival',
    arrivals: ['AV arrives by 17:10'],
    newClashes: ['AV and Florist, 5 min apart'],
    clashWarning: 'New clash: AV and Florist',
  });
});

it('counts several new clashes and those cleared, and leaves out one that was there before', () => {
  expect(report(wedding, setDuration(wedding, 'Set up photo booth', 60))).toMatchObject({
    tally: '1 arrival moved · 1 clash cleared',
    newClashes: ['Florist and Photo booth, 5 min apart', 'Bar and Photo booth, same time'],
    clashWarning: '2 new clashes',
  });
});

it('says that nobody need be told when only a task moves', () => {
  expect(report(wedding, setDuration(wedding, 'Build ceremony arch', 55))).toMatchObject({
    setup: '',
    tally: '1 task moved · No arrivals moved',
    arrivals: [],
  });
});

it('lists a deleted vendor’s lost arrival', () => {
  expect(report(gala, deleteVendor(idOf(gala.vendors, 'Rentals')))).toMatchObject({
    setup: '',
    tally: '1 arrival removed',
    arrivals: ['Rentals 15:45 → No tasks'],
  });
});

it('describes the first task coming and the last one going', () => {
  const single = planOf({ tasks: [task('Sweep', null, 30)] });

  expect(report(planOf({ tasks: [] }), saveTask(newDraft())).setup).toBe('Setup starts 17:30');
  expect(report(single, deleteTask(single.tasks[0].id, { keepOrder: false }))).toMatchObject({
    setup: 'No tasks left',
    pastWarning: '',
  });
});
