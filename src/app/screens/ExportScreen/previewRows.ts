/** A line, or as much of a long one as ends between two tasks within about half a screen of text. */
const PIECE = /.{1,500}$|.{1,500} \| |.+/g;

/** The spaces in "(60 min) *". Wrapping there would leave the mark beside the next task. */
const BINDING_SPACE = / (?=min\)|\*)/g;

/** One vendor's line can hold 300 tasks, so long lines are cut up too: a list lays out each of its rows whole. */
export const previewRows = (text: string): string[] =>
  text
    .replace(BINDING_SPACE, '\u00a0')
    .split('\n')
    .flatMap((line) => line.match(PIECE) ?? '');
