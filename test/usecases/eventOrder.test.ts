import fc from 'fast-check';

import { orderEvents } from '../../src/usecases/eventOrder';
import { namesOf } from '../support/editing';

const event = (name, wallTime, timeZone = 'America/Chicago', createdAt = 0) => ({
  id: name,
  name,
  targetStart: { wallTime, timeZone },
  createdAt,
});

const listed = (events, now) => {
  const { upcoming, past } = orderEvents(events, Date.parse(now));
  return { upcoming: namesOf(upcoming), past: namesOf(past) };
};

it('lists the soonest first, then past events in the same order', () => {
  const events = [
    event('Autumn', '2027-10-01T18:00'),
    event('Yesterday', '2027-06-11T23:59'),
    event('This morning', '2027-06-12T00:00'),
    event('Last year', '2026-06-12T18:00'),
  ];

  expect(listed(events, '2027-06-12T23:59-05:00')).toEqual({
    upcoming: ['This morning', 'Autumn'],
    past: ['Last year', 'Yesterday'],
  });
});

it('moves an event to the past at midnight in its own zone', () => {
  const events = [event('Tokyo', '2027-06-12T18:00', 'Asia/Tokyo'), event('Chicago', '2027-06-12T01:00')];

  expect(listed(events, '2027-06-12T23:59+09:00')).toEqual({ upcoming: ['Chicago', 'Tokyo'], past: [] });
  expect(listed(events, '2027-06-13T00:00+09:00')).toEqual({ upcoming: ['Chicago'], past: ['Tokyo'] });
});

it('orders events in any zones by the moment they start, and ties by entry', () => {
  const JUNE_OFFSETS = {
    'Pacific/Pago_Pago': '-11:00',
    'America/Chicago': '-05:00',
    'Europe/Berlin': '+02:00',
    'Asia/Kathmandu': '+05:45',
    'Pacific/Kiritimati': '+14:00',
  };
  const anyHour = fc.nat(120).map((hour) => new Date(Date.UTC(2025, 5, 10, hour)).toISOString().slice(0, 16));
  const anyStart = fc.tuple(anyHour, fc.constantFrom(...Object.keys(JUNE_OFFSETS)));
  const startOf = ({ targetStart: { wallTime, timeZone } }) => Date.parse(wallTime + JUNE_OFFSETS[timeZone]);
  const lastMinuteOf = ({ targetStart: { wallTime, timeZone } }) =>
    Date.parse(`${wallTime.slice(0, 10)}T23:59${JUNE_OFFSETS[timeZone]}`);

  fc.assert(
    fc.property(fc.array(anyStart), anyHour, (starts, hour) => {
      const now = Date.parse(`${hour}Z`);
      const entered = starts.map(([wallTime, timeZone], n) => event(`Event ${n}`, wallTime, timeZone, n));
      const soonestFirst = [...entered].sort((a, b) => startOf(a) - startOf(b));

      expect(orderEvents(entered.reverse(), now)).toEqual({
        upcoming: soonestFirst.filter((one) => lastMinuteOf(one) >= now),
        past: soonestFirst.filter((one) => lastMinuteOf(one) < now),
      });
    }),
    { numRuns: 300 },
  );
});
