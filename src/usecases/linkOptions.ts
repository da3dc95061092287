import { searchKey } from '../entities/typedText';
import type { TaskEntry } from './runSheet';

/** Lists the tasks that match every word typed, in their name or their vendor's: ticked first, then the newest. */
export type LinkSearch = (query: string, tickedIds: string[]) => TaskEntry[];

/** Takes the tasks in their order of entry. */
export const createLinkSearch = (entries: TaskEntry[]): LinkSearch => {
  const newestFirst = [...entries].reverse();
  let keys: string[] | undefined;
  const keyAt = (index: number): string =>
    (keys ??= newestFirst.map(({ task, crew }) => searchKey(`${task.name} ${task.vendorId ? crew.name : ''}`)))[index]!;

  return (query, tickedIds) => {
    const words = searchKey(query).split(' ').filter(Boolean);
    const ticked = new Set(tickedIds);
    const found = newestFirst.filter((_, index) => words.every((word) => keyAt(index).includes(word)));
    return [...found.filter(({ task }) => ticked.has(task.id)), ...found.filter(({ task }) => !ticked.has(task.id))];
  };
};
