import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';

import { FLAG, type Axis, type Period } from '../../../../../usecases/timeline/axis';
import { MAX_TEXT_SCALE, type Frame } from '../../../../../usecases/timeline/frame';
import { Text } from '../../../../components/Text';
import { useTheme } from '../../../../contexts/theme';
import { TYPE_SIZES } from '../../../../styles/type';
import { Sliding } from '../Sliding';
import { PeriodLabel } from './PeriodLabel';
import { TickLabel } from './TickLabel';

type Props = { axis: Axis; frame: Frame; middle: SharedValue<number>; left: DerivedValue<number> };

/** Screen readers skip it, since each row says its own times. */
export const TimeAxis = memo(({ axis, frame, middle, left }: Props): ReactElement => {
  const { line, accent } = useTheme();
  const lineHeight = TYPE_SIZES.tiny.lineHeight * frame.textScale;

  const periodLine = (periods: Period[]) => (
    <View style={{ height: lineHeight }}>
      {periods.map((period) => (
        <PeriodLabel key={period.from} {...period} left={left} />
      ))}
    </View>
  );

  return (
    <View testID="timeline-axis" aria-hidden style={[styles.axis, { borderBottomColor: line }]}>
      {periodLine(axis.days)}
      {axis.clockChanges.length > 0 && periodLine(axis.clockChanges)}
      <View style={{ height: lineHeight + 2 * FLAG.rim }}>
        <Sliding frame={frame} middle={middle}>
          {axis.ticks.map(
            (tick) =>
              tick.text !== null && (
                <TickLabel key={tick.x} {...tick} cellWidth={frame.cellWidth} viewWidth={frame.width} left={left} />
              ),
          )}
          <View style={[styles.flagRoom, { left: FLAG.end - frame.width, width: frame.width }]}>
            <View testID="timeline-event" style={[styles.flag, { backgroundColor: accent, borderRadius: lineHeight }]}>
              <Text size="tiny" weight="semibold" tone="onFill" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {axis.eventText}
              </Text>
            </View>
          </View>
        </Sliding>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { gap: 1, paddingBottom: 3, borderBottomWidth: 1 },
  flagRoom: { position: 'absolute', alignItems: 'flex-end' },
  flag: { paddingHorizontal: FLAG.padding, paddingVertical: FLAG.rim },
});
