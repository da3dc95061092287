import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { GUTTER } from '../../styles/metrics';

type Props = { title: string; children: ReactNode };

export const Section = ({ title, children }: Props): ReactElement => (
  <View>
    <Text role="heading" size="small" weight="semibold" tone="muted" style={styles.title}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  title: { paddingHorizontal: GUTTER },
});
