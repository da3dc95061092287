import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';

type Props = { name: string | undefined };

/** Names the task that "Save and add next" has just stored. */
export const SavedNote = ({ name }: Props): ReactElement | null => {
  const text = name && `Saved ${name}`;
  useAnnouncement(text);
  if (!text) return null;

  return (
    <View role="status" style={styles.note}>
      <Icon name="check" size={18} tone="accent" />
      <Text size="small" weight="semibold" tone="accent" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  note: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 10 },
  text: { flexShrink: 1 },
});
