import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/theme';
import { RADIUS } from '../../styles/metrics';

type Props = { icon: IconName; title: string; text: string };

export const Passage = ({ icon, title, text }: Props): ReactElement => (
  <View style={styles.passage}>
    <View style={[styles.tile, { backgroundColor: useTheme().accentTint }]}>
      <Icon name={icon} tone="accent" />
    </View>
    <View style={styles.words}>
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      <Text tone="muted">{text}</Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  passage: { flexDirection: 'row', gap: 12 },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  words: { flex: 1, gap: 2 },
});
