import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { useTheme } from '../contexts/theme';
import type { Tone } from '../styles/theme';
import { FONTS, TYPE_SIZES } from '../styles/type';

type Props = TextProps & {
  size?: keyof typeof TYPE_SIZES;
  weight?: keyof typeof FONTS;
  tone?: Tone;
  /** Digits of equal width, for times. */
  tabular?: boolean;
};

export const Text = ({
  size = 'body',
  weight = 'regular',
  tone = 'text',
  tabular,
  style,
  ...props
}: Props): ReactElement => {
  const color = useTheme()[tone];
  return (
    <NativeText
      {...props}
      style={[styles.base, styles[size], styles[weight], tabular && styles.tabular, { color }, style]}
    />
  );
};

const styles = StyleSheet.create({
  // A line that begins with a right-to-left name still reads from the left, as the rest of the screen does.
  base: { writingDirection: 'ltr' },
  ...TYPE_SIZES,
  regular: { fontFamily: FONTS.regular },
  semibold: { fontFamily: FONTS.semibold },
  bold: { fontFamily: FONTS.bold },
  tabular: { fontVariant: ['tabular-nums'] },
});
