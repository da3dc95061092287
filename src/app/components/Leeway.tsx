import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComputedTask } from '../../entities/schedule';
import { leewayText } from '../../usecases/runSheet';
import { useTheme } from '../contexts/theme';
import { RADIUS } from '../styles/metrics';
import { Text } from './Text';

type Props = { times: ComputedTask };

/** A task's float, or its critical badge. */
export const Leeway = ({ times }: Props): ReactElement => {
  const { text } = useTheme();

  return times.critical ? (
    <View style={[styles.badge, { borderColor: text }]}>
      <Text size="tiny" weight="semibold">
        {leewayText(times)}
      </Text>
    </View>
  ) : (
    <Text size="small" tone="muted" style={styles.float}>
      {leewayText(times)}
    </Text>
  );
};

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 6, paddingVertical: 1, borderWidth: 1.5, borderRadius: RADIUS.badge },
  float: { flexShrink: 1 },
});
