import { defaultTargetStart, targetStartFault } from '../../../src/usecases/time/targetStart';

it.each([
  ['2027-01-07T23:59-06:00', 'America/Chicago', '2027-01-08T18:00'],
  ['2027-01-08T00:00+14:00', 'Pacific/Kiritimati', '2027-01-09T18:00'],
  ['2027-12-31T09:00+05:45', 'Asia/Kathmandu', '2028-01-01T18:00'],
  ['2027-03-13T23:30-05:00', 'America/New_York', '2027-03-14T18:00'],
  ['2027-11-07T00:30-04:00', 'America/New_York', '2027-11-08T18:00'],
])('at %s in %s, a new event starts at %s', (now, timeZone, wallTime) => {
  expect(defaultTargetStart(Date.parse(now), timeZone)).toEqual({ wallTime, timeZone });
});

it.each([
  ['2027-03-14T02:00', 'America/New_York'],
  ['2027-03-14T02:59', 'America/New_York'],
  ['2025-09-07T00:00', 'America/Santiago'],
  ['2025-10-05T02:29', 'Australia/Lord_Howe'],
  ['2011-12-30T18:00', 'Pacific/Apia'],
])('refuses %s in %s, which the clocks skip', (wallTime, timeZone) => {
  expect(targetStartFault({ wallTime, timeZone })).toMatch('clocks skip');
});

it.each([
  ['2027-03-14T01:59', 'America/New_York'],
  ['2027-03-14T03:00', 'America/New_York'],
  ['2027-11-07T01:30', 'America/New_York'],
  ['2027-03-14T02:30', 'Europe/London'],
  ['2025-10-05T02:30', 'Australia/Lord_Howe'],
  ['2000-01-01T00:00', 'Pacific/Kiritimati'],
  ['2099-12-31T23:59', 'Pacific/Pago_Pago'],
  ['2028-02-29T18:00', 'UTC'],
])('accepts %s in %s', (wallTime, timeZone) => {
  expect(targetStartFault({ wallTime, timeZone })).toBeNull();
});

it.each(['1999-12-31T23:59', '2100-01-01T00:00', '0027-06-12T18:00', 'T18:00'])(
  'asks for another date than %s',
  (wallTime) => {
    expect(targetStartFault({ wallTime, timeZone: 'America/Chicago' })).toBe('Choose a date from 2000 to 2099');
  },
);
