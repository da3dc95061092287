import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { TaskEntry } from '../../../../usecases/runSheet';
import type { TimeLabels } from '../../../../usecases/time/timeLabels';
import { axisWithin } from '../../../../usecases/timeline/axis';
import type { Frame, Grid } from '../../../../usecases/timeline/frame';
import type { Focus } from '../../../../usecases/timeline/rows';
import { columnStart } from '../../../../usecases/timeline/tiles';
import { useTheme } from '../../../contexts/theme';
import { EventLine } from './EventLine';
import { GridLines } from './GridLines';
import { Sliding } from './Sliding';
import { TaskRows } from './TaskRows';
import { Tiles } from './Tiles';
import { TimeAxis } from './TimeAxis';
import { useChartGestures } from './useChartGestures';
import { useRowScroll } from './useRowScroll';
import { useTimeScroll } from './useTimeScroll';

type Props = {
  frame: Frame;
  rows: TaskEntry[];
  focus: Focus | null;
  timeZone: string;
  labels: TimeLabels;
  onSelect: (taskId: string) => void;
  onZoom: (grid: Grid) => void;
};

/** Rows scroll natively. Time can be millions of pixels long, too wide for a native view, so its layers slide. */
export const Chart = memo(({ frame, rows, focus, timeZone, labels, onSelect, onZoom }: Props): ReactElement => {
  const { accentTint } = useTheme();
  const { middle, left, columns, jumpTo } = useTimeScroll(frame, rows, focus);
  const { bands, scrollProps } = useRowScroll(frame, rows.length, focus);
  const { acrossTime, downRows, isSliding } = useChartGestures(frame, middle, jumpTo, onZoom);
  const tap = useCallback((taskId: string) => isSliding() || onSelect(taskId), [isSliding, onSelect]);
  const { rowHeight } = frame;

  const axis = useMemo(
    () => axisWithin(frame, { from: columnStart(columns.from), to: columnStart(columns.to) }, timeZone, labels),
    [frame, columns, timeZone, labels],
  );

  return (
    <GestureDetector gesture={acrossTime} touchAction="pan-y">
      <View testID="timeline-chart" style={styles.chart}>
        <TimeAxis axis={axis} frame={frame} middle={middle} left={left} />
        <View style={styles.chart}>
          <GestureDetector gesture={downRows} touchAction="pan-y">
            <ScrollView
              {...scrollProps}
              testID="timeline-rows"
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { minHeight: rows.length * rowHeight }]}
            >
              {focus && (
                <View
                  style={[
                    styles.highlight,
                    { top: focus.row * rowHeight, height: rowHeight, backgroundColor: accentTint },
                  ]}
                />
              )}
              <Sliding frame={frame} middle={middle}>
                <GridLines axis={axis} />
                <Tiles frame={frame} rows={rows} focus={focus} columns={columns} bands={bands} />
              </Sliding>
              <TaskRows
                frame={frame}
                rows={rows}
                focus={focus}
                bands={bands}
                labels={labels}
                left={left}
                onSelect={tap}
              />
            </ScrollView>
          </GestureDetector>
          <Sliding frame={frame} middle={middle}>
            <EventLine />
          </Sliding>
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1, overflow: 'hidden' },
  highlight: { position: 'absolute', left: 0, right: 0 },
});
