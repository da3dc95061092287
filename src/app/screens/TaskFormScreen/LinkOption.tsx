import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TaskEntry } from '../../../usecases/runSheet';
import { GUTTER } from '../../styles/metrics';
import { TickRow } from './TickRow';

type Props = { entry: TaskEntry; ticked: boolean; loops: boolean; onToggle: (taskId: string) => void };

export const LinkOption = memo(({ entry: { task, crew }, ticked, loops, onToggle }: Props): ReactElement => (
  <TickRow
    text={task.name}
    note={loops ? 'would create a loop' : crew.name}
    ticked={ticked}
    disabled={loops && !ticked}
    onPress={() => onToggle(task.id)}
    style={styles.option}
  />
));

const styles = StyleSheet.create({
  option: { paddingHorizontal: GUTTER },
});
