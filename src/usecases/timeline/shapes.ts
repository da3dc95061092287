import type { ComputedTask } from '../../entities/schedule';
import type { TaskEntry } from '../runSheet';
import { xOf, type Frame, type Span } from './frame';
import type { Focus } from './rows';

/** `below` is the room between a bar and the foot of its row. */
export const BAR = { height: 17, below: 8, minWidth: 7, radius: 3.5, outline: 2 } as const;

export type Point = { x: number; y: number };

/** The links on one side of the selected bar: an upright line through its end, with a branch to each linked bar. */
export type Trunk = { x: number; top: number; bottom: number; ends: Point[] };

/** A bar too short to see is widened towards the past, so that it never suggests a later start. */
export const barSpan = (frame: Frame, { ls, lf }: ComputedTask): Span => {
  const to = xOf(frame, lf);
  return { from: Math.min(xOf(frame, ls), to - BAR.minWidth), to };
};

export const barMidline = ({ rowHeight }: Frame, row: number): number =>
  (row + 1) * rowHeight - BAR.below - BAR.height / 2;

export const linkTrunks = (frame: Frame, rows: TaskEntry[], { row, predecessors, successors }: Focus): Trunk[] => {
  const endOf = (index: number, side: keyof Span): Point => ({
    x: barSpan(frame, rows[index]!.times)[side],
    y: barMidline(frame, index),
  });
  const trunk = (root: Point, ends: Point[]): Trunk => {
    const levels = [root, ...ends].map(({ y }) => y);
    return { x: root.x, top: Math.min(...levels), bottom: Math.max(...levels), ends };
  };

  const finishes = predecessors.map((index) => endOf(index, 'to'));
  const starts = successors.map((index) => endOf(index, 'from'));
  return [trunk(endOf(row, 'from'), finishes), trunk(endOf(row, 'to'), starts)].filter(({ ends }) => ends.length > 0);
};
