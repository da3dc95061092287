/** A line, or as much of a long one as ends between two tasks within about half a screen of text. */
const PIECE = /.{1,500}$|.{1,500} \| |.+/g;

/** The spaces in "(60 min) *" and "3:00 AM", where a wrap would invite a misreading. */
const BINDING_SPACE = / (?=min\)|\*|[AP]M\b)/g;

/** One vendor's line can hold 300 tasks, so long lines are cut up too: a list lays out each of its rows whole. */
export const previewRows = (text: string): string[] =>
  text
    .replace(BINDING_SPACE, '\u00a0')
    .split('\n')
    .flatMap((line) => line.match(PIECE) ?? '');
