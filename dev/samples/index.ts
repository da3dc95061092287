import { LIMITS } from '../../src/entities/limits';
import events from './events.json';
import { generateOutline } from './generateOutline';
import type { Outline } from './outline';

export const SAMPLES: Record<string, () => Outline> = {
  Wedding: () => events[0]!,
  'Overnight conference': () => events[1]!,
  'At the limits': () =>
    generateOutline('Trade fair', { tasks: LIMITS.tasks, vendors: LIMITS.vendors, links: 450 }, 'limits'),
};
