import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CriticalStep } from '../../../../usecases/criticalPath';
import { firstTwo } from '../../../../usecases/phrases';
import type { TimeLabels } from '../../../../usecases/time/timeLabels';
import { Dot } from '../../../components/Dot';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../contexts/theme';
import { GUTTER } from '../../../styles/metrics';
import { TimeColumn } from '../TimeColumn';

type Props = { step: CriticalStep; labels: TimeLabels; timeWidth: number; onOpen: (taskId: string) => void };

/** A line joins two rows only where one task waits for the other. Any other link is given in words. */
export const CriticalRow = ({ step, labels, timeWidth, onOpen }: Props): ReactElement => {
  const { muted } = useTheme();
  const { task, times, crew, waitsFor, linkedToPrevious, linkedToNext } = step;
  const drawn = { backgroundColor: muted };

  return (
    <Tappable testID="critical-row" onPress={() => onOpen(task.id)} style={styles.row}>
      <View style={styles.time}>
        <TimeColumn start={labels.read(times.ls)} width={timeWidth} />
      </View>
      <View style={styles.rail}>
        <View style={[styles.link, linkedToPrevious && drawn]} />
        <Dot colour={crew.colour} />
        <View style={[styles.link, linkedToNext && drawn]} />
      </View>
      <View style={styles.words}>
        <Text style={styles.text}>{task.name}</Text>
        <Text size="small" tone="muted" style={styles.text}>
          {crew.name}
        </Text>
        {waitsFor.length > Number(linkedToPrevious) && (
          <Text size="small" tone="muted" style={styles.ownLine}>
            {`After ${firstTwo(waitsFor, (entry) => entry.task.name)}`}
          </Text>
        )}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: GUTTER },
  time: { paddingVertical: 6 },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  link: { flex: 1, width: 2, opacity: 0.35 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
  ownLine: { width: '100%' },
});
