import { computeSchedule } from '../../src/usecases/computeSchedule';
import { exportText } from '../../src/usecases/exportText';
import { CASES } from '../cases';
import { NOW, named, planOf, task } from '../support/plans';

const LEGEND = 'Tasks marked * are critical: any delay delays the event. No task may start later than shown.';
const USUAL = { groupBy: 'vendor', includeNotes: false, vendorId: null, clock: '24h', now: NOW };

const textOf = (plan, options = {}) => exportText(plan, computeSchedule(plan), { ...USUAL, ...options });
const blockOf = (place) => (plan, options?) => textOf(plan, options).split('\n\n')[place].split('\n');
const headingOf = blockOf(0);
const bodyOf = blockOf(1);

const onTwelveHours = (text) =>
  text.replace(/\d\d:\d\d/g, (time) =>
    new Date(`2027-01-01T${time}Z`)
      .toLocaleTimeString('en-US', { timeStyle: 'short', timeZone: 'UTC' })
      .replace(/\s/, ' '),
  );

describe('the Gala', () => {
  const gala = planOf('Gala');

  it('by vendor', () => {
    expect(textOf(gala).split('\n')).toEqual([
      'Gala – Sat 12 Jun 2027, 18:00',
      'Setup starts 15:45',
      '',
      '15:45 Rentals: 15:45–16:45 Tables (60 min) * | 16:45–17:15 Linens (30 min) *',
      '17:15 Florist: 17:15–18:00 Centerpieces (45 min) *',
      '',
      LEGEND,
      'As of Thu 7 Jan, 14:05',
    ]);
  });

  it('by time', () => {
    expect(bodyOf(gala, { groupBy: 'time' })).toEqual([
      'Rentals: arrive by 15:45',
      '15:45–16:45 Tables (60 min) * [Rentals]',
      '16:45–17:15 Linens (30 min) * [Rentals]',
      'Florist: arrive by 17:15',
      '17:15–18:00 Centerpieces (45 min) * [Florist]',
    ]);
  });

  it.each(['vendor', 'time'])('for one vendor, when grouped by %s', (groupBy) => {
    expect(textOf(gala, { groupBy, vendorId: named(gala.vendors, 'Florist').id }).split('\n')).toEqual([
      'Gala – Sat 12 Jun 2027, 18:00',
      'Setup starts 15:45',
      '',
      'Florist: arrive by 17:15',
      '17:15–18:00 Centerpieces (45 min) *',
      '',
      LEGEND,
      'As of Thu 7 Jan, 14:05',
    ]);
  });
});

describe.each(CASES)('$name', ({ name, tasks, expect: expected }) => {
  const plan = planOf(name);
  const titleOf = (one) => ` ${one.name} (${one.durationMin} min)`;

  it('gives each arrival as it is shown, in order', () => {
    const arrivals = bodyOf(plan).map((line) => line.split(': ')[0]);
    expect(arrivals.filter((start) => start !== 'Unassigned')).toEqual(
      expected.arrivals.map(({ vendor, shown }) => `${shown} ${vendor}`),
    );
    expect(
      bodyOf(plan, { groupBy: 'time' })
        .filter((line) => line.includes('arrive by'))
        .sort(),
    ).toEqual(expected.arrivals.map(({ vendor, shown }) => `${vendor}: arrive by ${shown}`).sort());
  });

  it.each(['vendor', 'time'])('by %s, has every task once and marks the critical ones', (groupBy) => {
    const text = textOf(plan, { groupBy });
    for (const one of tasks) {
      const [, ...following] = text.split(titleOf(one));
      expect(following.map((rest) => rest.startsWith(' *'))).toEqual([named(expected.tasks, one.name).floatMin === 0]);
    }
    expect(text).not.toMatch(/[^ ]\*|\*\S/);
  });

  it('by time, starts each task on a line of its own, in order', () => {
    const inOrder = [...expected.tasks].sort((a, b) => Date.parse(a.ls) - Date.parse(b.ls));
    const lines = bodyOf(plan, { groupBy: 'time' }).filter((line) => !line.includes('arrive by'));
    expect(lines).toEqual(inOrder.map((one) => expect.stringMatching(`^${one.ls.slice(11, 16)}.* ${one.name} `)));
  });

  it.each(['vendor', 'time'])('by %s, has the same times on a 12-hour clock', (groupBy) => {
    expect(textOf(plan, { groupBy, clock: '12h' })).toBe(onTwelveHours(textOf(plan, { groupBy })));
  });

  it('gives one vendor their own arrival and tasks, and nobody else’s', () => {
    for (const { vendor, shown } of expected.arrivals) {
      const [arrival, ...lines] = bodyOf(plan, { vendorId: named(plan.vendors, vendor).id });
      const own = tasks.filter((one) => one.vendor === vendor);

      expect(arrival).toBe(`${vendor}: arrive by ${shown}`);
      expect(lines).toHaveLength(own.length);
      expect(lines).toEqual(expect.arrayContaining(own.map((one) => expect.stringContaining(titleOf(one)))));
    }
  });
});

it('dates a setup that starts on an earlier day', () => {
  const plan = planOf('Two full days');
  expect(headingOf(plan)[1]).toBe('Setup starts Thu 10 Jun, 10:00 (2 days before)');
  expect(bodyOf(plan)[1]).toBe('10:00 (day before) Flooring: 10:00 (day before)–10:00 Lay floor (1440 min) *');
});

it.each([
  ['Clocks go forward', 'Clocks go forward 1 h on Sun 14 Mar, during setup. The times allow for it.'],
  ['Clocks go back', 'Clocks go back 1 h on Sun 7 Nov, during setup. The times allow for it.'],
])('tells everyone, and each vendor: %s', (name, line) => {
  const plan = planOf(name);
  expect(headingOf(plan)[2]).toBe(line);
  expect(headingOf(plan, { vendorId: plan.vendors[0].id })[2]).toBe(line);
});

it('says which run of a repeated hour an arrival is in', () => {
  const plan = planOf({ wallTime: '2027-11-07T02:00', tasks: [task('Sweep', 'Crew', 30)] });
  expect(bodyOf(plan)).toEqual([
    '01:30 (after clocks go back) Crew: 01:30 (after clocks go back)–02:00 Sweep (30 min) *',
  ]);
});

it('holds the notes only when asked to, and only if there are any', () => {
  const plan = planOf({ notes: 'Gate code 4471\nDock B' });
  expect(textOf(plan)).not.toContain('4471');
  expect(textOf(plan, { includeNotes: true })).toContain(`*\n\nNotes: Gate code 4471\nDock B\n\n${LEGEND}`);
  expect(textOf(planOf('Gala'), { includeNotes: true })).toBe(textOf(plan));
});

describe('a vendor with no tasks, and a task with no vendor', () => {
  const entered = planOf({ tasks: [task('Sweep', 'Band', 60), task('Ice', 'Bar', 10)] });
  const plan = { ...entered, tasks: [{ ...entered.tasks[0], vendorId: null }, entered.tasks[1]] };

  it('come last by vendor', () => {
    expect(bodyOf(plan)).toEqual([
      '17:50 Bar: 17:50–18:00 Ice (10 min)',
      'Band: No tasks',
      'Unassigned: 17:00–18:00 Sweep (60 min) *',
    ]);
  });

  it('get no arrival', () => {
    expect(bodyOf(plan, { groupBy: 'time' })).toEqual([
      '17:00–18:00 Sweep (60 min) * [Unassigned]',
      'Bar: arrive by 17:50',
      '17:50–18:00 Ice (10 min) [Bar]',
    ]);
    expect(bodyOf(plan, { vendorId: named(plan.vendors, 'Band').id })).toEqual(['Band: No tasks']);
  });
});

it.each(["O'Neil & Søn", '$& %s', '꽃 장식 💐', 'A | B: *C*'].map((text) => ({ text })))(
  'passes a name through unchanged (%#)',
  ({ text }) => {
    const plan = planOf({ name: text, notes: text, tasks: [task(text, text, 30)] });
    const line = `17:30–18:00 ${text} (30 min) *`;

    expect(headingOf(plan)[0]).toBe(`${text} – Sat 12 Jun 2027, 18:00`);
    expect(bodyOf(plan)).toEqual([`17:30 ${text}: ${line}`]);
    expect(bodyOf(plan, { groupBy: 'time' })).toEqual([`${text}: arrive by 17:30`, `${line} [${text}]`]);
    expect(bodyOf(plan, { vendorId: plan.vendors[0].id })).toEqual([`${text}: arrive by 17:30`, line]);
    expect(blockOf(2)(plan, { includeNotes: true })).toEqual([`Notes: ${text}`]);
  },
);
