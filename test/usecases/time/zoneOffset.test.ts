import { MINUTE } from '../../../src/usecases/time/units';
import { offsetAt } from '../../../src/usecases/time/zoneOffset';

it.each([
  ['GMT+05:30', 330],
  ['GMT-03:00', -180],
  ['GMT-00:30', -30],
  ['GMT+0545', 345],
  ['GMT', 0],
  ['GMT+0', 0],
  ['Etc/GMT+5', -300],
  ['Asia/Calcutta', 330],
  ['Asia/Kolkata', 330],
  ['US/Pacific', -420],
])('reads %s, which a phone can report as its zone', (timeZone, offsetMin) => {
  expect(offsetAt(Date.parse('2027-06-12T12:00Z'), timeZone)).toBe(offsetMin * MINUTE);
});
