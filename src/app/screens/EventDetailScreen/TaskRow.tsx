import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotted } from '../../../usecases/phrases';
import type { TaskEntry } from '../../../usecases/runSheet';
import type { TimeLabels } from '../../../usecases/time/timeLabels';
import { Leeway } from '../../components/Leeway';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TimeColumn } from './TimeColumn';

type Props = {
  spoken: string;
  entry: TaskEntry;
  labels: TimeLabels;
  timeWidth: number;
  onOpen: (taskId: string) => void;
};

/** `spoken` holds every word and time in the row, so a change redraws only the rows that it touches. */
const looksTheSame = (a: Props, b: Props): boolean =>
  a.spoken === b.spoken &&
  a.entry.task.id === b.entry.task.id &&
  a.entry.crew === b.entry.crew &&
  a.timeWidth === b.timeWidth &&
  a.onOpen === b.onOpen;

export const TaskRow = memo(({ spoken, entry, labels, timeWidth, onOpen }: Props): ReactElement => {
  const { task, times, crew } = entry;
  const [start, finish] = labels.readRange(times.ls, times.lf);

  return (
    <Row testID="task-row" aria-label={spoken} onPress={() => onOpen(task.id)}>
      <TimeColumn start={start} finish={finish} width={timeWidth} />
      <View style={[styles.stripe, { backgroundColor: crew.colour }]} />
      <View style={styles.body}>
        <View style={styles.words}>
          <Text weight="semibold">{task.name}</Text>
          <Text size="small" tone="muted">
            {dotted(crew.name, `${task.durationMin} min`)}
          </Text>
        </View>
        <Leeway times={times} />
      </View>
    </Row>
  );
}, looksTheSame);

const styles = StyleSheet.create({
  stripe: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: 2 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  words: { flexGrow: 1, flexBasis: 140, maxWidth: '100%' },
});
