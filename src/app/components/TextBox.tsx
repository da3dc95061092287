import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../contexts/theme';
import { TARGET } from '../styles/metrics';
import { FONTS, TYPE_SIZES } from '../styles/type';
import { Underline } from './Underline';

export type TextBoxProps = Omit<TextInputProps, 'onBlur' | 'onFocus'> & {
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onFocus?: () => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
};

export const TextBox = ({
  label,
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextBoxProps): ReactElement => {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const restingTone = focused ? 'accent' : 'line';

  return (
    <Underline tone={invalid ? 'danger' : restingTone}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.muted}
        cursorColor={theme.accent}
        keyboardAppearance={theme.scheme}
        autoComplete="off"
        {...props}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, { color: theme.text }, style]}
      />
      {trailing}
    </Underline>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPE_SIZES.body.fontSize,
  },
});
