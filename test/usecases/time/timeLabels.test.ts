import { createTimeLabels } from '../../../src/usecases/time/timeLabels';
import { NOW, scheduledOf, task } from '../../support/plans';

const labelsOf = (outline, clock = '24h', now = NOW) => createTimeLabels(scheduledOf(outline), clock, now);

const lasting = (durationMin, wallTime, timeZone = 'America/New_York') => ({
  wallTime,
  timeZone,
  tasks: [task('Build', 'Crew', durationMin)],
});

describe('for an event on 12 June in Chicago', () => {
  const june = (dayAndTime) => Date.parse(`2027-06-${dayAndTime}-05:00`);

  it.each([
    ['12T17:05', '17:05', '5:05 PM'],
    ['12T12:00', '12:00', '12:00 PM'],
    ['12T11:59', '11:59', '11:59 AM'],
    ['12T00:00', '00:00', '12:00 AM'],
    ['11T23:59', '23:59 (day before)', '11:59 PM (day before)'],
    ['11T00:00', '00:00 (day before)', '12:00 AM (day before)'],
    ['10T23:59', '23:59 (2 days before)', '11:59 PM (2 days before)'],
    ['01T12:45', '12:45 (11 days before)', '12:45 PM (11 days before)'],
  ])('%s reads "%s" or "%s"', (time, on24, on12) => {
    expect(labelsOf('Gala', '24h').time(june(time))).toBe(on24);
    expect(labelsOf('Gala', '12h').time(june(time))).toBe(on12);
  });

  it.each([
    ['12T15:45', '12T16:45', '15:45–16:45'],
    ['11T22:00', '11T23:00', '22:00–23:00 (day before)'],
    ['11T23:30', '12T00:30', '23:30 (day before)–00:30'],
    ['11T23:00', '12T00:00', '23:00 (day before)–00:00'],
    ['10T10:00', '11T10:00', '10:00 (2 days before)–10:00 (day before)'],
  ])('%s to %s reads "%s"', (from, to, text) => {
    expect(labelsOf('Gala').range(june(from), june(to))).toBe(text);
  });

  it('keeps a day marker apart from the clock, for a line of its own', () => {
    expect(labelsOf('Gala').read(june('11T23:30'))).toEqual({ clock: '23:30', markers: ['(day before)'] });
  });

  it('dates an evening by the venue’s calendar, when UTC is already on the next day', () => {
    const labels = labelsOf('Gala');

    expect(labels.date(june('11T23:30'))).toBe('Fri 11 Jun');
    expect(labels.dateTime(june('11T23:30'))).toBe('Fri 11 Jun, 23:30');
    expect(labels.fullDateTime(june('12T18:00'))).toBe('Sat 12 Jun 2027, 18:00');
  });

  it.each([
    ['2026-12-31T23:59-06:00', 'Sat 12 Jun 2027'],
    ['2027-01-01T00:00-06:00', 'Sat 12 Jun'],
    ['2028-01-01T00:00-06:00', 'Sat 12 Jun 2027'],
  ])('at %s the date reads "%s"', (now, text) => {
    expect(labelsOf('Gala', '24h', Date.parse(now)).date(june('12T18:00'))).toBe(text);
  });
});

it.each([
  ['2028-01-01T00:30', '2027-12-31T23:30-05:00', '23:30 (day before)'],
  ['2028-03-01T09:00', '2028-02-28T23:00-05:00', '23:00 (2 days before)'],
  ['2027-03-15T00:10', '2027-03-13T23:50-05:00', '23:50 (2 days before)'],
  ['2027-11-07T23:50', '2027-11-07T00:10-04:00', '00:10'],
])('counts days by the calendar: for a start at %s, %s reads "%s"', (wallTime, instant, text) => {
  expect(labelsOf(lasting(60, wallTime)).time(Date.parse(instant))).toBe(text);
});

describe('when the clocks go back', () => {
  const labels = labelsOf('Clocks go back');
  const night = (time) => Date.parse(`2027-11-07T${time}`);

  it.each([
    ['01:30-04:00', '01:30'],
    ['01:59-04:00', '01:59'],
    ['01:00-05:00', '01:00 (after clocks go back)'],
    ['01:59-05:00', '01:59 (after clocks go back)'],
    ['02:00-05:00', '02:00'],
  ])('%s reads "%s"', (time, text) => {
    expect(labels.time(night(time))).toBe(text);
  });

  it.each([
    ['01:30-04:00', '01:30-05:00', '01:30–01:30 (after clocks go back)'],
    ['01:10-05:00', '01:40-05:00', '01:10 (after clocks go back)–01:40 (after clocks go back)'],
    ['01:30-05:00', '02:30-05:00', '01:30 (after clocks go back)–02:30'],
  ])('%s to %s reads "%s"', (from, to, text) => {
    expect(labels.range(night(from), night(to))).toBe(text);
  });

  it('keeps the marker beside a day marker or a date', () => {
    const nextDay = labelsOf(lasting(60, '2027-11-08T09:00'));

    expect(nextDay.time(night('01:30-05:00'))).toBe('01:30 (after clocks go back) (day before)');
    expect(nextDay.dateTime(night('01:30-05:00'))).toBe('Sun 7 Nov, 01:30 (after clocks go back)');
  });

  it.each([
    ['America/Santiago', '2025-04-06T09:00', '2025-04-05T23:30-03:00', '23:30 (day before)'],
    ['America/Santiago', '2025-04-06T09:00', '2025-04-05T23:30-04:00', '23:30 (after clocks go back) (day before)'],
    ['America/Havana', '2025-11-02T09:00', '2025-11-02T00:00-04:00', '00:00'],
    ['America/Havana', '2025-11-02T09:00', '2025-11-02T00:00-05:00', '00:00 (after clocks go back)'],
    ['Australia/Lord_Howe', '2025-04-06T09:00', '2025-04-06T01:45+11:00', '01:45'],
    ['Australia/Lord_Howe', '2025-04-06T09:00', '2025-04-06T01:45+10:30', '01:45 (after clocks go back)'],
  ])('in %s, for a start at %s, %s reads "%s"', (timeZone, wallTime, instant, text) => {
    expect(labelsOf({ wallTime, timeZone }).time(Date.parse(instant))).toBe(text);
  });
});

describe('the line on a clock change', () => {
  it.each([
    [lasting(480, '2027-03-14T09:00'), 'forward 1 h on Sun 14 Mar'],
    [lasting(600, '2027-11-07T09:00'), 'back 1 h on Sun 7 Nov'],
    [lasting(1, '2027-03-14T03:00'), 'forward 1 h on Sun 14 Mar'],
    [lasting(600, '2027-04-04T09:00', 'Australia/Lord_Howe'), 'back 30 min on Sun 4 Apr'],
  ])('gives its direction, size and day (%#)', (outline, text) => {
    expect(labelsOf(outline).clockChangeNote()).toContain(`Clocks go ${text}`);
  });

  it.each([
    ['is far from one', 'Gala'],
    ['starts as the clocks have changed', lasting(360, '2027-03-14T09:00')],
    ['ends a minute before', lasting(360, '2027-03-14T01:59')],
    ['ends in the first run of the repeated hour', lasting(360, '2027-11-07T01:30')],
    ['has no tasks', { ...lasting(1, '2027-03-14T03:00'), tasks: [] }],
  ])('is absent when the setup %s', (_when, outline) => {
    expect(labelsOf(outline).clockChangeNote()).toBeNull();
  });
});

it.each([
  [1, '1 min'],
  [45, '45 min'],
  [120, '2 h'],
  [165, '2 h 45 min'],
  [1440, '24 h'],
])('a span of %i elapsed minutes reads "%s", also across a clock change', (durationMin, text) => {
  expect(labelsOf(lasting(durationMin, '2027-03-14T04:00')).setupSpan()).toBe(text);
});

it('shows a dash for the setup start and span of an event with no tasks', () => {
  const labels = labelsOf({ tasks: [] });

  expect([labels.time(null), labels.setupSpan()]).toEqual(['—', '—']);
});
