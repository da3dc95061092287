import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import type { Period } from '../../../../../usecases/timeline/axis';
import { MAX_TEXT_SCALE } from '../../../../../usecases/timeline/frame';
import { periodLabelOffset } from '../../../../../usecases/timeline/view';
import { Text } from '../../../../components/Text';

type Props = Period & { left: DerivedValue<number> };

/** Names a day or a clock change. */
export const PeriodLabel = memo(({ from, to, text, left }: Props): ReactElement => {
  const width = useSharedValue(0);
  const place = useAnimatedStyle(() => {
    const offset = periodLabelOffset({ from, to }, width.value, left.value);
    return { opacity: width.value > 0 && offset !== null ? 1 : 0, transform: [{ translateX: offset ?? 0 }] };
  });

  return (
    <Animated.View
      testID="timeline-period"
      onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
      style={[styles.label, place]}
    >
      <Text size="tiny" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {text}
      </Text>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute', left: 0, paddingLeft: 3, paddingRight: 8 },
});
