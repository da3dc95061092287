import { SAMPLES } from '../../dev/samples';
import { caseNamed } from '../../test/cases';

export { caseNamed };

export const GALA = caseNamed('Gala');
export const WEDDING = caseNamed('Garden wedding');
export const SUMMIT = caseNamed('Product summit');

export const atTheLimits = SAMPLES['At the limits'];

export const GALA_TASKS = [
  'Tables, Rentals, 60 min, start by 15:45, finish by 16:45, Critical',
  'Linens, Rentals, 30 min, start by 16:45, finish by 17:15, Critical',
  'Centerpieces, Florist, 45 min, start by 17:15, finish by 18:00, Critical',
];
