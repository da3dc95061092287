import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { GUTTER } from '../../styles/metrics';

type Props = { title: string; onBack: () => void; children: ReactNode };

/** A page of reading. It holds no control, so it takes the focus itself for a keyboard to scroll it. */
export const Article = ({ children, ...props }: Props): ReactElement => (
  <Screen {...props}>
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 32 },
});
