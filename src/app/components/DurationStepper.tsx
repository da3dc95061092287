import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { durationRule } from '../../entities/rules';
import { readWholeNumber } from '../../entities/typedText';
import { useTheme } from '../contexts/theme';
import { RADIUS, TARGET } from '../styles/metrics';
import { FONTS, TYPE_SIZES } from '../styles/type';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { TextBox, type TextBoxProps } from './TextBox';

type Props = Pick<TextBoxProps, 'ref' | 'invalid' | 'onChangeText' | 'onBlur' | 'onSubmitEditing'> & {
  /** The duration as typed. */
  value: string;
  onStep: (byMin: number) => void;
};

/** What the four buttons leave on the narrowest phone. */
const ENTRY_WIDTH = 84;

export const DurationStepper = ({ onStep, ...input }: Props): ReactElement => {
  const { soft } = useTheme();
  const durationMin = readWholeNumber(input.value);

  const step = (byMin: number) => {
    const disabled = !durationRule.safeParse(durationMin + byMin).success;
    const text = byMin < 0 ? `−${-byMin}` : `+${byMin}`;
    return (
      <Tappable
        aria-label={`${text} minutes`}
        disabled={disabled}
        onPress={() => onStep(byMin)}
        style={[styles.step, { backgroundColor: soft }, disabled && styles.disabled]}
      >
        <Text weight="semibold" tabular maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </Tappable>
    );
  };

  return (
    <View style={styles.stepper}>
      {step(-15)}
      {step(-5)}
      <View style={styles.entry}>
        <TextBox
          {...input}
          label="Duration in minutes"
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1}
          style={[styles.number, input.value.length > 3 && styles.longNumber]}
          trailing={
            <Text size="small" tone="muted" maxFontSizeMultiplier={1} style={styles.unit}>
              min
            </Text>
          }
        />
      </View>
      {step(5)}
      {step(15)}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  step: {
    flexGrow: 1,
    flexBasis: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.4 },
  entry: { flexGrow: 2, flexShrink: 1, flexBasis: ENTRY_WIDTH, marginHorizontal: 2 },
  number: {
    flexGrow: 3,
    flexBasis: TARGET,
    minWidth: TARGET,
    textAlign: 'right',
    fontFamily: FONTS.bold,
    fontSize: TYPE_SIZES.display.fontSize,
  },
  longNumber: { fontSize: TYPE_SIZES.title.fontSize },
  unit: { flexGrow: 0.6, marginLeft: -4, marginTop: 5 },
});
