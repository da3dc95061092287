import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { FLAG, type Tick } from '../../../../../usecases/timeline/axis';
import { MAX_TEXT_SCALE } from '../../../../../usecases/timeline/frame';
import { tickLabelOpacity } from '../../../../../usecases/timeline/view';
import { Text } from '../../../../components/Text';

type Props = Tick & { cellWidth: number; viewWidth: number; left: DerivedValue<number> };

export const TickLabel = memo(({ x, text, textWidth, cellWidth, viewWidth, left }: Props): ReactElement => {
  const fade = useAnimatedStyle(() => ({ opacity: tickLabelOpacity(x - left.value, textWidth, viewWidth) }));

  return (
    <Animated.View testID="timeline-tick" style={[styles.tick, { left: x - cellWidth / 2, width: cellWidth }, fade]}>
      <Text size="tiny" tone="muted" tabular numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {text}
      </Text>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tick: { position: 'absolute', top: FLAG.rim, alignItems: 'center' },
});
