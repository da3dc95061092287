import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { EventDetails } from '../../../usecases/edits/eventEdits';
import { clockText, dateText, zoneText } from '../../../usecases/time/wallText';
import { parseWall } from '../../../usecases/time/wallTime';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Underline } from '../../components/Underline';
import { usePreferences, useRuntime } from '../../contexts/runtime';
import { useTheme } from '../../contexts/theme';
import { clockOf } from '../../stores/createPreferences';
import type { TypedEvent } from './eventFormSchema';

type Props = { control: Control<TypedEvent, unknown, EventDetails> };

export const TargetStartField = ({ control }: Props): ReactElement => {
  const { WallTimePicker } = useRuntime();
  const { scheme } = useTheme();
  const clock = usePreferences(clockOf);
  const { field, fieldState } = useController({ control, name: 'targetStart' });

  const { wallTime, timeZone } = field.value;
  const [date = '', time = ''] = wallTime.split('T');
  const wall = parseWall(wallTime);

  const parts = [
    { mode: 'date', icon: 'calendar', label: 'Start date', value: date, valueText: dateText(wall) },
    { mode: 'time', icon: 'clock', label: 'Start time', value: time, valueText: clockText(wall, clock) },
  ] as const;

  const pick = (mode: 'date' | 'time', value: string) =>
    field.onChange({ wallTime: mode === 'date' ? `${value}T${time}` : `${date}T${value}`, timeZone });

  return (
    <Field
      label="Target start"
      error={fieldState.error?.message}
      hint={`Everything must be ready by then. ${zoneText(timeZone)}.`}
    >
      <View style={styles.parts}>
        {parts.map(({ icon, ...part }) => (
          <View key={part.mode} style={styles[part.mode]}>
            <WallTimePicker
              {...part}
              onChange={(value) => pick(part.mode, value)}
              clock={clock}
              scheme={scheme}
              Sheet={Sheet}
            >
              <Underline tone={fieldState.invalid ? 'danger' : 'line'}>
                <Icon name={icon} size={20} />
                <Text>{part.valueText}</Text>
              </Underline>
            </WallTimePicker>
          </View>
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  date: { flexGrow: 3, minWidth: 156 },
  time: { flexGrow: 1, minWidth: 104 },
});
