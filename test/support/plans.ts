import { planFromOutline } from '../../dev/samples/outline';
import { withSchedule } from '../../src/usecases/computeSchedule';
import { caseNamed } from '../cases';

export const NOW = Date.parse('2027-01-07T14:05-06:00');

let madeIds = 0;
export const stamp = { newId: () => `id-${++madeIds}`, now: NOW };

/** Takes a case's name, or the parts of an outline that differ from the Gala's. */
export const planOf = (source) =>
  planFromOutline(typeof source === 'string' ? caseNamed(source) : { ...caseNamed('Gala'), ...source }, stamp.newId);

export const scheduledOf = (source) => withSchedule(planOf(source));

export const task = (name, vendor, durationMin, after = []) => ({ name, vendor, durationMin, after });

export const named = (records, name) => records.find((record) => record.name === name);
