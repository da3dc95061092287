import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { TaskEntry } from '../../../../../usecases/runSheet';
import type { Frame } from '../../../../../usecases/timeline/frame';
import type { Trunk } from '../../../../../usecases/timeline/shapes';
import { TILE, columnStart, tileShapes } from '../../../../../usecases/timeline/tiles';
import { useTheme } from '../../../../contexts/theme';
import { Bar } from '../../Bar';

type Props = { frame: Frame; rows: TaskEntry[]; trunks: Trunk[]; column: number; band: number };

/** Links at the back, then bars, then a ring on each linked bar to tell it from those that a link only passes. */
export const Tile = memo(({ frame, rows, trunks, column, band }: Props): ReactElement | null => {
  const { accent, ground } = useTheme();
  const shapes = tileShapes(frame, rows, trunks, column, band);
  if (!shapes) return null;

  const height = TILE.rows * frame.rowHeight;
  const links = shapes.links.map(([from, to]) => `M${from.x} ${from.y}L${to.x} ${to.y}`).join('');

  return (
    <View aria-hidden style={[styles.tile, { left: columnStart(column), top: band * height }]}>
      <Svg width={TILE.width} height={height}>
        {!!links && <Path d={links} fill="none" stroke={accent} strokeWidth={1.5} strokeLinecap="round" />}
        {shapes.bars.map(({ taskId, ...bar }) => (
          <Bar key={taskId} testID={`timeline-bar-${taskId}`} {...bar} />
        ))}
        {shapes.joints.map(({ x, y }) => (
          <Circle key={y} testID="timeline-link" cx={x} cy={y} r={3} fill={ground} stroke={accent} strokeWidth={1.5} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
