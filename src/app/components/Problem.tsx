import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { text: string | null | undefined };

/** Why an action did not happen, shown beside the control that asked for it. */
export const Problem = ({ text }: Props): ReactElement | null => {
  useAnnouncement(text);
  if (!text) return null;

  return (
    <View role="alert" style={styles.problem}>
      <Icon name="error" size={20} tone="danger" />
      <Text weight="semibold" tone="danger" style={styles.text}>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
