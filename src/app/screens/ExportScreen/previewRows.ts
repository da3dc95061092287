import { unbroken } from '../../styles/unbroken';

/** A line, or as much of a long one as ends between two tasks within about half a screen of text. */
const PIECE = /.{1,500}$|.{1,500} \| |.+/g;

/** One vendor's line can hold 300 tasks, so long lines are cut up too: a list lays out each of its rows whole. */
export const previewRows = (text: string): string[] =>
  unbroken(text)
    .split('\n')
    .flatMap((line) => line.match(PIECE) ?? '');
