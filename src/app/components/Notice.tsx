import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/theme';
import { Text } from './Text';

type Props = { picture?: ReactNode; title: string; message: string; children?: ReactNode };

/** Fills a screen that has nothing else to show, and says what to do next. */
export const Notice = ({ picture, title, message, children }: Props): ReactElement => (
  <ScrollView
    tabIndex={children ? undefined : 0}
    alwaysBounceVertical={false}
    style={{ backgroundColor: useTheme().ground }}
    contentContainerStyle={styles.notice}
  >
    {picture && <View style={styles.picture}>{picture}</View>}
    <Text role="heading" size="display" weight="bold" style={styles.centred}>
      {title}
    </Text>
    <Text tone="muted" style={styles.centred}>
      {message}
    </Text>
    {children && <View style={styles.action}>{children}</View>}
  </ScrollView>
);

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 32,
    paddingVertical: 20,
  },
  picture: { marginBottom: 16 },
  centred: { maxWidth: 300, textAlign: 'center' },
  action: { minWidth: 200, marginTop: 18 },
});
