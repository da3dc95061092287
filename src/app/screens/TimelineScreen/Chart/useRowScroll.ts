import { useEffect, useMemo, useRef, useState, type Ref } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';

import type { Frame, Span } from '../../../../usecases/timeline/frame';
import type { Focus } from '../../../../usecases/timeline/rows';
import { bandsNear } from '../../../../usecases/timeline/tiles';
import { startShowing } from '../../../../usecases/timeline/view';

type RowScroll = {
  /** The bands of rows to draw. */
  bands: Span;
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
};

/** React hears of the view's place once in this distance. */
const STRIDE = 100;

/** The view's place among the rows. It follows the selected row, also when the panel takes some of its height. */
export const useRowScroll = (frame: Frame, rowCount: number, focus: Focus | null): RowScroll => {
  const screen = useWindowDimensions();
  const ref = useRef<ScrollView>(null);
  const top = useRef(0);
  const [drawnAt, setDrawnAt] = useState(0);
  const [height, setHeight] = useState(screen.height * 0.75);
  const { rowHeight } = frame;

  useEffect(() => {
    if (!focus) return;
    const y = startShowing({ from: focus.row * rowHeight, to: (focus.row + 1) * rowHeight }, top.current, height);
    if (y !== top.current) ref.current?.scrollTo({ y });
  }, [focus, rowHeight, height]);

  // A fling needs rows ready well ahead. Opening and stepping are quicker with few.
  const margin = focus || drawnAt === 0 ? 1.5 * STRIDE : height;
  const { from, to } = bandsNear(frame, rowCount, { from: drawnAt, to: drawnAt + height }, margin);

  return {
    bands: useMemo(() => ({ from, to }), [from, to]),
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height),
      onScroll: ({ nativeEvent: { contentOffset } }) => {
        top.current = contentOffset.y;
        setDrawnAt(Math.round(contentOffset.y / STRIDE) * STRIDE);
      },
    },
  };
};
