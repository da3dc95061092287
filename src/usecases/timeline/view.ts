import { minutesBetween } from '../time/units';
import { LEAD_IN, RUN_OUT, type Frame, type Grid, type Span } from './frame';

// The view's place is its "middle": the minute at its centre, counted from the event start. That is the same at every
// grid. Functions marked 'worklet' also run on the UI thread, and must stand above any worklet that calls them.

/** The gap between a label and the edge that it rests against. */
const LABEL_INSET = 6;

const FADE_DISTANCE = 3;

const clamp = (value: number, from: number, to: number): number => {
  'worklet';
  return Math.max(from, Math.min(value, to));
};

/** The x of the view's left edge. */
export const leftFor = ({ minuteWidth, width, travel }: Frame, middle: number): number => {
  'worklet';
  return clamp(middle * minuteWidth - width / 2, travel.from, travel.to);
};

export const middleFor = ({ minuteWidth, width, travel }: Frame, left: number): number => {
  'worklet';
  return (clamp(left, travel.from, travel.to) + width / 2) / minuteWidth;
};

/** The middle that, on another grid, puts an instant so far from the view's left edge. */
export const middleHolding = (frame: Frame, grid: Grid, instant: number, offset: number): number =>
  minutesBetween(frame.eventStart, instant) + ((frame.width / 2 - offset) * grid) / frame.cellWidth;

/** The nearest start for a view of this length that shows the span, or the start of a span that is too long. */
export const startShowing = ({ from, to }: Span, start: number, length: number): number =>
  Math.min(from, Math.max(start, to - length));

export const middleShowing = (frame: Frame, bar: Span, middle: number): number => {
  const padded = { from: bar.from - LEAD_IN, to: bar.to + RUN_OUT };
  return middleFor(frame, startShowing(padded, leftFor(frame, middle), frame.width));
};

/** A task's label stops short of where the event line can be. */
export const taskLabelRoom = (viewWidth: number): number => viewWidth - RUN_OUT - LABEL_INSET - 1;

/** From the view's left edge: over the start of its bar, or as near to it as keeps the label whole. */
export const taskLabelOffset = (barOffset: number, labelWidth: number, room: number): number => {
  'worklet';
  return clamp(barOffset, LABEL_INSET, LABEL_INSET + room - labelWidth);
};

/** At the start of its period, then held at the view's left edge. Null once too little of the period is left. */
export const periodLabelOffset = ({ from, to }: Span, labelWidth: number, left: number): number | null => {
  'worklet';
  const x = Math.min(Math.max(from, left + LABEL_INSET), RUN_OUT - labelWidth);
  return x + labelWidth > to ? null : x - left;
};

/** A time fades before an edge cuts it, since what is left of "12:15" would read as another time. */
export const tickLabelOpacity = (offset: number, labelWidth: number, viewWidth: number): number => {
  'worklet';
  const clearance = Math.min(offset, viewWidth - offset) - labelWidth / 2;
  return clamp(1 + clearance / FADE_DISTANCE, 0, 1);
};
