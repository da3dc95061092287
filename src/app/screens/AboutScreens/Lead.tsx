import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';

type Props = { title: string; text: string };

export const Lead = ({ title, text }: Props): ReactElement => (
  <View style={styles.lead}>
    <Text role="heading" size="display" weight="bold">
      {title}
    </Text>
    <Text tone="muted">{text}</Text>
  </View>
);

const styles = StyleSheet.create({
  lead: { gap: 6 },
});
