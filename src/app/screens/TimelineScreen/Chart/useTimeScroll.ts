import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { TaskEntry } from '../../../../usecases/runSheet';
import type { Frame, Span } from '../../../../usecases/timeline/frame';
import type { Focus } from '../../../../usecases/timeline/rows';
import { barSpan } from '../../../../usecases/timeline/shapes';
import { columnsNear } from '../../../../usecases/timeline/tiles';
import { leftFor, middleFor, middleShowing } from '../../../../usecases/timeline/view';

type TimeScroll = {
  middle: SharedValue<number>;
  left: DerivedValue<number>;
  /** The columns of tiles to draw. */
  columns: Span;
  jumpTo: (middle: number) => void;
};

/** React hears of the view's place once in this distance, and draws this much to each side of it. */
const STRIDE = 80;
const MARGIN = 3 * STRIDE;

/** The view's place in time. It opens on the setup start, and follows the selected bar. */
export const useTimeScroll = (frame: Frame, rows: TaskEntry[], focus: Focus | null): TimeScroll => {
  const [drawnAt, setDrawnAt] = useState(() => middleFor(frame, frame.travel.from));
  const middle = useSharedValue(drawnAt);
  const left = useDerivedValue(() => leftFor(frame, middle.value));

  useAnimatedReaction(
    () => Math.round(left.value / STRIDE),
    (stride, before) => {
      if (before !== null && stride !== before) scheduleOnRN(setDrawnAt, middle.value);
    },
  );

  const jumpTo = useCallback(
    (next: number) => {
      middle.value = next;
      setDrawnAt(next);
    },
    [middle],
  );

  // A zoom leaves the focus as it was, and then the view only keeps within the chart's ends.
  const followed = useRef<Focus | null>(null);
  useEffect(() => {
    const now = middle.value;
    const bar = focus && focus !== followed.current && barSpan(frame, rows[focus.row]!.times);
    followed.current = focus;

    const next = bar ? middleShowing(frame, bar, now) : middleFor(frame, leftFor(frame, now));
    const distance = Math.abs(next - now) * frame.minuteWidth;
    if (distance < 0.5) return;
    if (bar && distance < frame.width) middle.value = withTiming(next, { duration: 180 });
    else jumpTo(next);
  }, [frame, rows, focus, middle, jumpTo]);

  const { from, to } = columnsNear(frame, leftFor(frame, drawnAt), MARGIN);
  return { middle, left, columns: useMemo(() => ({ from, to }), [from, to]), jumpTo };
};
