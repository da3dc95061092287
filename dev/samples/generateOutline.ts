import seedrandom from 'seedrandom';

import type { Outline } from './outline';

type Size = { tasks: number; vendors: number; links: number };

const JOBS = ['Unload', 'Build', 'Wire', 'Light', 'Carpet', 'Dress', 'Stock', 'Inspect'];
const TRADES = [
  'Rigging',
  'Power',
  'Audio',
  'Staging',
  'Signage',
  'Catering',
  'Flooring',
  'Freight',
  'Floral',
  'Video',
];

/** A random event of exactly this size, the same for the same seed. Its links run in no order of entry. */
export const generateOutline = (name: string, size: Size, seed: string): Outline => {
  const random = seedrandom(seed);
  const below = (limit: number): number => Math.floor(random() * limit);
  const shuffled = <Item>(items: Item[]): Item[] =>
    items
      .map((item) => ({ item, place: random() }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item);

  const tasks = Array.from({ length: size.tasks }, (_, index): Outline['tasks'][number] => {
    const vendor = index < size.vendors ? index : below(size.vendors);
    return {
      name: `${JOBS[below(JOBS.length)]} stand ${index + 1}`,
      vendor: `${TRADES[vendor % TRADES.length]} crew ${Math.floor(vendor / TRADES.length) + 1}`,
      durationMin: 5 * (2 + below(23)),
      after: [],
    };
  });

  const pairs = shuffled(tasks).flatMap((later, place, order) =>
    order.slice(0, place).map((earlier) => ({ earlier, later })),
  );
  for (const { earlier, later } of shuffled(pairs).slice(0, size.links)) later.after.push(earlier.name);

  return { name, wallTime: '2027-10-14T09:00', timeZone: 'America/Chicago', clashWindowMin: 10, tasks };
};
