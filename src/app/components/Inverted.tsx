import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ThemeScope, useTheme } from '../contexts/theme';
import { RADIUS } from '../styles/metrics';
import { THEMES } from '../styles/theme';

/** A block in the text colour. What it holds takes the opposite theme. */
export const Inverted = ({ style, children, ...props }: ViewProps): ReactElement => {
  const { scheme, text } = useTheme();

  return (
    <View {...props} style={[styles.block, { backgroundColor: text }, style]}>
      <ThemeScope value={THEMES[scheme === 'dark' ? 'light' : 'dark']}>{children}</ThemeScope>
    </View>
  );
};

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.control },
});
