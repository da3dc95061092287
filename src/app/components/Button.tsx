import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { useMeantPress } from '../contexts/taps';
import { useTheme } from '../contexts/theme';
import { RADIUS, TARGET } from '../styles/metrics';
import type { Tone } from '../styles/theme';
import { FONTS, TYPE_SIZES } from '../styles/type';
import type { IconName } from './Icon';

const KINDS = {
  primary: { mode: 'contained', fill: 'accent', ink: 'onFill' },
  danger: { mode: 'contained', fill: 'danger', ink: 'onFill' },
  soft: { mode: 'contained', fill: 'soft', ink: 'text' },
  outlined: { mode: 'outlined', fill: 'clear', ink: 'text' },
  plain: { mode: 'text', fill: 'clear', ink: 'text' },
} as const;

type Props = {
  children: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  /** The colour of the words, and of an outline, in place of the kind's own. */
  tone?: Tone;
  icon?: IconName;
  small?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers. It should contain the visible words. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({ kind = 'primary', tone, small, label, style, onPress, ...props }: Props): ReactElement => {
  const theme = useTheme();
  const { mode, fill, ink } = KINDS[kind];

  return (
    <PaperButton
      {...props}
      compact
      mode={mode}
      onPress={useMeantPress(onPress)}
      accessibilityLabel={label}
      buttonColor={theme[fill]}
      textColor={theme[tone ?? ink]}
      style={[styles.button, { borderColor: theme[tone ?? 'line'] }, props.disabled && styles.disabled, style]}
      contentStyle={small ? styles.smallContent : styles.content}
      labelStyle={[styles.label, TYPE_SIZES[small ? 'small' : 'body']]}
    />
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control, minWidth: TARGET },
  disabled: { opacity: 0.6 },
  content: { minHeight: 48, paddingHorizontal: 4 },
  smallContent: { minHeight: TARGET },
  label: { fontFamily: FONTS.semibold, marginHorizontal: 6, marginVertical: 6 },
});
