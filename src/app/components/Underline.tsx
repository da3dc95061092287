import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../contexts/theme';
import { TARGET } from '../styles/metrics';
import type { Tone } from '../styles/theme';

type Props = { tone?: Tone; style?: StyleProp<ViewStyle>; children: ReactNode };

/** The line that every input stands on. */
export const Underline = ({ tone = 'line', style, children }: Props): ReactElement => (
  <View style={[styles.line, { borderBottomColor: useTheme()[tone] }, style]}>{children}</View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TARGET + 1, borderBottomWidth: 1 },
});
