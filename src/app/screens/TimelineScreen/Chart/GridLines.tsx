import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Axis } from '../../../../usecases/timeline/axis';
import { useTheme } from '../../../contexts/theme';

type Props = { axis: Axis };

const GridLine = memo(({ x, strong }: { x: number; strong?: boolean }): ReactElement => {
  const { line, muted } = useTheme();
  return <View style={[styles.line, strong && styles.strong, { left: x, backgroundColor: strong ? muted : line }]} />;
});

/** Plain views, which need no bitmap however many rows they run past. */
export const GridLines = memo(({ axis: { ticks, days, clockChanges } }: Props): ReactElement => (
  <>
    {ticks.map(({ x }) => (
      <GridLine key={x} x={x} />
    ))}
    {[...days, ...clockChanges].map(({ from, text }) => (
      <GridLine key={`${from} ${text}`} x={from} strong />
    ))}
  </>
));

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  strong: { opacity: 0.6 },
});
