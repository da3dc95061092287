/** "1 task", "2 tasks". */
export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

export const taskCountText = (count: number): string => (count === 0 ? 'No tasks' : counted(count, 'task'));

export const clashCountText = (count: number): string => counted(count, 'clash', 'clashes');

/** The first two items, then "and 3 more". */
export const firstTwo = <Item>(items: Item[], describe: (item: Item) => string, separator: string = ', '): string => {
  const named = items.slice(0, 2).map(describe).join(separator);
  return items.length > 2 ? `${named} and ${items.length - 2} more` : named;
};

/** Joins the parts that are present with a middle dot. */
export const dotted = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

export const shortened = (text: string, limit: number): string => {
  const letters = Array.from(text);
  return letters.length > limit ? `${letters.slice(0, limit - 1).join('')}…` : text;
};
