import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/theme';
import { GUTTER } from '../styles/metrics';

type Props = { children: ReactNode };

/** A screen's main actions, within the thumb's reach. It takes its own room, so it covers nothing. */
export const Footer = ({ children }: Props): ReactElement => {
  const { line } = useTheme();
  return <View style={[styles.footer, { borderTopColor: line }]}>{children}</View>;
};

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10, borderTopWidth: 1 },
});
