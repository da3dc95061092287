import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClockFormat } from '../../../entities/settings';
import { HOUR } from '../../../usecases/time/units';
import { clockText } from '../../../usecases/time/wallText';
import { Problem } from '../../components/Problem';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { usePreferences } from '../../contexts/runtime';
import { clockOf } from '../../stores/createPreferences';
import { GUTTER } from '../../styles/metrics';

const FORMATS: { value: ClockFormat; label: string }[] = [
  { value: 'device', label: 'Device' },
  { value: '12h', label: '12-hour' },
  { value: '24h', label: '24-hour' },
];

export const ClockSetting = (): ReactElement => {
  const format = usePreferences((preferences) => preferences.clockFormat);
  const setFormat = usePreferences((preferences) => preferences.setClockFormat);
  const clock = usePreferences(clockOf);
  const [problem, setProblem] = useState<string>();

  const choose = async (next: ClockFormat) => setProblem((await setFormat(next))?.refusal);

  return (
    <View style={styles.setting}>
      <Segments options={FORMATS} value={format} onChange={choose} />
      <Text size="small" tone="muted">
        Times look like {clockText(17 * HOUR, clock)}.
      </Text>
      <Problem text={problem} />
    </View>
  );
};

const styles = StyleSheet.create({
  setting: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 10 },
});
