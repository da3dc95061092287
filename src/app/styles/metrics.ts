/** The margin at each side of a screen. */
export const GUTTER = 20;

/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

export const RADIUS = { badge: 6, control: 10, sheet: 16 } as const;
