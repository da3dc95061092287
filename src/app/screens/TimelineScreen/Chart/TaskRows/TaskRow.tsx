import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, type DerivedValue } from 'react-native-reanimated';

import { MAX_TEXT_SCALE } from '../../../../../usecases/timeline/frame';
import { BAR } from '../../../../../usecases/timeline/shapes';
import { taskLabelOffset } from '../../../../../usecases/timeline/view';
import { Text } from '../../../../components/Text';
import { useMeantPress } from '../../../../contexts/taps';
import { useTheme } from '../../../../contexts/theme';

/** Plain values, so that a change redraws only the rows that it moves. */
type Props = {
  taskId: string;
  name: string;
  crewName: string;
  spoken: string;
  selected: boolean;
  top: number;
  height: number;
  barStart: number;
  room: number;
  left: DerivedValue<number>;
  onSelect: (taskId: string) => void;
};

/** A task's label and tap target, over its bar. */
export const TaskRow = memo((props: Props): ReactElement => {
  const { taskId, name, crewName, spoken, selected, top, height, barStart, room, left, onSelect } = props;
  const { ground, accent, accentTint } = useTheme();
  const nameIsLonger = name.length >= crewName.length;
  const width = useSharedValue(0);
  const place = useAnimatedStyle(() => ({
    opacity: width.value > 0 ? 1 : 0,
    transform: [{ translateX: taskLabelOffset(barStart - left.value, width.value, room) }],
  }));

  return (
    <Pressable
      testID="timeline-row"
      role="button"
      aria-label={spoken}
      aria-expanded={selected}
      onPress={useMeantPress(() => onSelect(taskId))}
      style={[styles.row, { top, height }]}
    >
      {({ pressed }) => (
        <>
          <Animated.View
            testID="timeline-label"
            onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
            style={[styles.label, { maxWidth: room, backgroundColor: selected ? accentTint : ground }, place]}
          >
            <Text
              size="small"
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={nameIsLonger ? styles.longer : [styles.shorter, { maxWidth: room * 0.72 }]}
            >
              {name}
            </Text>
            <Text
              size="small"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={nameIsLonger ? [styles.shorter, { maxWidth: room * 0.28 }] : styles.longer}
            >
              {`· ${crewName}`}
            </Text>
          </Animated.View>
          {pressed && <View style={[StyleSheet.absoluteFill, styles.pressed, { backgroundColor: accent }]} />}
        </>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    paddingBottom: BAR.below + BAR.height + 2,
  },
  label: { flexDirection: 'row', gap: 4, paddingHorizontal: 3 },
  longer: { flexShrink: 1 },
  shorter: { flexShrink: 0 },
  pressed: { opacity: 0.12, pointerEvents: 'none' },
});
