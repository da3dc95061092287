import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotted } from '../../../usecases/phrases';
import { spokenTask, type TaskEntry } from '../../../usecases/runSheet';
import type { TimeLabels } from '../../../usecases/time/timeLabels';
import { Leeway } from '../../components/Leeway';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TimeColumn } from './TimeColumn';

type Props = { entry: TaskEntry; labels: TimeLabels; timeWidth: number; onOpen: (taskId: string) => void };

export const TaskRow = memo(({ entry, labels, timeWidth, onOpen }: Props): ReactElement => {
  const { task, times, crew } = entry;
  const [start, finish] = labels.readRange(times.ls, times.lf);

  return (
    <Row testID="task-row" aria-label={spokenTask(entry, labels)} onPress={() => onOpen(task.id)}>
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
});

const styles = StyleSheet.create({
  stripe: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: 2 },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
