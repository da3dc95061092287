import { useCallback, useMemo, useRef } from 'react';
import {
  useCompetingGestures,
  useNativeGesture,
  usePanGesture,
  usePinchGesture,
  type ComposedGesture,
  type NativeGesture,
  type PanGestureConfig,
  type PinchGestureConfig,
} from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';

import { finerGrid, instantAt, type Frame, type Grid } from '../../../../usecases/timeline/frame';
import { leftFor, middleFor, middleHolding } from '../../../../usecases/timeline/view';

type ChartGestures = {
  acrossTime: ComposedGesture;
  downRows: NativeGesture;
  /** A touch that ends a drag, or catches a fling, is not meant as a tap. */
  isSliding: () => boolean;
};

const SLOP = 10;

/** For about how many milliseconds the chart is seen to move on, once let go at this speed. */
const coastTime = (velocity: number): number => {
  'worklet';
  return Math.min(150 + Math.abs(velocity) / 4, 600);
};

export const useChartGestures = (
  frame: Frame,
  middle: SharedValue<number>,
  jumpTo: (middle: number) => void,
  onZoom: (grid: Grid) => void,
): ChartGestures => {
  const downRows = useNativeGesture();
  const restsAt = useSharedValue(0);

  // A new config is sent to the native handler, so each is kept for as long as the frame is.
  const dragConfig = useMemo<PanGestureConfig>(
    () => ({
      maxPointers: 1,
      activeOffsetX: [-SLOP, SLOP],
      failOffsetY: [-2 * SLOP, 2 * SLOP],
      enableTrackpadTwoFingerGesture: true,
      onBegin: () => {
        'worklet';
        cancelAnimation(middle);
      },
      onUpdate: ({ changeX }) => {
        'worklet';
        middle.value = middleFor(frame, leftFor(frame, middle.value) - changeX);
      },
      onDeactivate: ({ translationX, velocityX, canceled }) => {
        'worklet';
        if (canceled || translationX === 0) return;
        restsAt.value = Date.now() + coastTime(velocityX);
        middle.value = withDecay({
          velocity: -velocityX,
          velocityFactor: 1 / frame.minuteWidth,
          clamp: [middleFor(frame, frame.travel.from), middleFor(frame, frame.travel.to)],
        });
      },
    }),
    [frame, middle, restsAt],
  );
  const drag = usePanGesture(dragConfig);

  const pinched = useRef({ from: frame.grid, to: frame.grid, instant: frame.eventStart });
  const pinchConfig = useMemo<PinchGestureConfig>(
    () => ({
      runOnJS: true,
      // Otherwise the scroll view can cancel the pinch on Android.
      simultaneousWith: downRows,
      onActivate: ({ focalX }) => {
        const instant = instantAt(frame, leftFor(frame, middle.value) + focalX);
        pinched.current = { from: frame.grid, to: frame.grid, instant };
      },
      onUpdate: ({ scale, focalX }) => {
        const { from, to, instant } = pinched.current;
        const grid = finerGrid(from, Math.round(Math.log2(scale)));
        if (grid === to) return;
        pinched.current = { from, to: grid, instant };
        jumpTo(middleHolding(frame, grid, instant, focalX));
        onZoom(grid);
      },
    }),
    [frame, middle, downRows, jumpTo, onZoom],
  );
  const pinch = usePinchGesture(pinchConfig);

  return {
    acrossTime: useCompetingGestures(pinch, drag),
    downRows,
    isSliding: useCallback(() => Date.now() < restsAt.value, [restsAt]),
  };
};
