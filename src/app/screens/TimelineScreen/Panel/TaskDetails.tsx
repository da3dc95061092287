import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { TaskEntry } from '../../../../usecases/runSheet';
import { Button } from '../../../components/Button';
import { Dot } from '../../../components/Dot';
import { DurationStepper } from '../../../components/DurationStepper';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { DurationEntry } from '../useDurationEntry';

type Props = { entry: TaskEntry; lines: string[]; duration: DurationEntry; onEdit: () => void; onClose: () => void };

export const TaskDetails = ({ entry: { task, crew }, lines, duration, onEdit, onClose }: Props): ReactElement => {
  useAnnouncement(`Details of ${task.name} are below the chart`);

  return (
    <>
      <View style={styles.heading}>
        <Dot colour={crew.colour} />
        <Text
          role="heading"
          size="title"
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {task.name}
        </Text>
        <Button kind="plain" tone="accent" onPress={onEdit}>
          Edit
        </Button>
        <IconButton icon="close" label="Close details" onPress={onClose} />
      </View>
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
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: 2, marginRight: -10 },
  name: { flex: 1, marginLeft: 8 },
  lines: { flexGrow: 0 },
  duration: { marginTop: 6, marginBottom: 10 },
});
