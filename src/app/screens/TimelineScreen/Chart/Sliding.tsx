import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Frame } from '../../../../usecases/timeline/frame';
import { leftFor } from '../../../../usecases/timeline/view';

type Props = { frame: Frame; middle: SharedValue<number>; children: ReactNode };

const Layer = ({ frame, middle, children }: Props): ReactElement => {
  const density = PixelRatio.get();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: -Math.round(leftFor(frame, middle.value) * density) / density }],
  }));
  return <Animated.View style={[styles.layer, slide]}>{children}</Animated.View>;
};

/**
 * A layer whose children stand at the chart's own x, moved on the UI thread.
 * An animated style follows its props a frame late, so each grid gets a new layer that starts in the right place.
 */
export const Sliding = (props: Props): ReactElement => <Layer key={props.frame.grid} {...props} />;

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
});
