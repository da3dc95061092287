import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { useTheme } from '../contexts/theme';
import { RADIUS } from '../styles/metrics';
import { FONTS, TYPE_SIZES } from '../styles/type';
import { Icon } from './Icon';

type Props<Value extends string> = {
  /** `warning` puts the clash sign on a segment, and is added to its name. */
  options: { value: Value; label: string; warning?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

const clashSign = () => <Icon name="warning" size={18} tone="clash" />;

/** Paper rounds a segment's ripple by five times this. */
const RIPPLE_SHAPE = { roundness: RADIUS.control / 5 };

export const Segments = <Value extends string>({ options, value, onChange }: Props<Value>): ReactElement => {
  const theme = useTheme();

  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      theme={RIPPLE_SHAPE}
      style={[styles.track, { backgroundColor: theme.soft }]}
      buttons={options.map((option) => ({
        value: option.value,
        label: option.label,
        accessibilityLabel: option.warning && `${option.label}, ${option.warning}`,
        icon: option.warning ? clashSign : undefined,
        checkedColor: theme.text,
        uncheckedColor: theme.muted,
        style: styles.segment,
        labelStyle: [styles.label, option.value === value && styles.chosenLabel],
      }))}
    />
  );
};

const corner = RADIUS.control - 2;

const styles = StyleSheet.create({
  track: { flexWrap: 'wrap', padding: 2, borderRadius: RADIUS.control },
  segment: {
    flex: undefined,
    flexGrow: 1,
    borderWidth: 0,
    borderTopLeftRadius: corner,
    borderTopRightRadius: corner,
    borderBottomLeftRadius: corner,
    borderBottomRightRadius: corner,
  },
  label: { ...TYPE_SIZES.body, fontFamily: FONTS.regular, marginVertical: 2.5 },
  chosenLabel: { fontFamily: FONTS.semibold },
});
