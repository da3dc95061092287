export const VENDOR_COLOURS = [
  { name: 'Sky', hex: '#55aef0' },
  { name: 'Violet', hex: '#958ff0' },
  { name: 'Rose', hex: '#f0707f' },
  { name: 'Green', hex: '#45c77f' },
  { name: 'Aqua', hex: '#35cfc7' },
  { name: 'Orange', hex: '#f79a55' },
  { name: 'Orchid', hex: '#d688d9' },
  { name: 'Lime', hex: '#b3d94a' },
] as const;

/** What stands in for the vendor of a task that has none. */
export const UNASSIGNED = { name: 'Unassigned', colour: '#a9acb1' } as const;
