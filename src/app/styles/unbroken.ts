/** The spaces in "3:00 AM", "(day before)" and "(60 min) *". */
const BINDING_SPACE = / (?=[AP]M\b|before\)|min\)|\*)/g;

/** Keeps a line from wrapping where that would invite a misreading. For the screen only. */
export const unbroken = (text: string): string => text.replace(BINDING_SPACE, '\u00a0');
