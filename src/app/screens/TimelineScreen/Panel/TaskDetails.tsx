import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TaskEntry } from '../../../../usecases/runSheet';
import { DurationStepper } from '../../../components/DurationStepper';
import { Field } from '../../../components/Field';
import { Text } from '../../../components/Text';
import type { DurationEntry } from '../useDurationEntry';
import { TaskHeading } from './TaskHeading';

type Props = { entry: TaskEntry; lines: string[]; duration: DurationEntry; onEdit: () => void; onClose: () => void };

export const TaskDetails = ({ entry: { task, crew }, lines, duration, onEdit, onClose }: Props): ReactElement => (
  <>
    <TaskHeading name={task.name} colour={crew.colour} onEdit={onEdit} onClose={onClose} />
    <ScrollView testID="timeline-details" tabIndex={0} alwaysBounceVertical={false} style={styles.lines}>
      {lines.map((line, index) => (
        <Text key={index} size="small" tone={index === 0 ? 'text' : 'muted'} tabular>
          {line}
        </Text>
      ))}
    </ScrollView>
    <View style={styles.duration}>
      <Field label="Duration" error={duration.error}>
        <DurationStepper
          value={duration.text}
          invalid={!!duration.error}
          onChangeText={duration.type}
          onSubmitEditing={duration.settle}
          onBlur={duration.settle}
          onStep={duration.step}
        />
      </Field>
    </View>
  </>
);

const styles = StyleSheet.create({
  // Where room is short, these give way well before the change bar does.
  lines: { flexGrow: 0, flexShrink: 100, minHeight: 28 },
  duration: { marginTop: 6, marginBottom: 10 },
});
