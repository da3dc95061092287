import { Picker } from '@react-native-picker/picker';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/theme';
import { TARGET } from '../styles/metrics';
import { FONTS } from '../styles/type';
import { Dot } from './Dot';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

export type Choice = { value: string; label: string; colour?: string };

type Props = {
  label: string;
  choices: Choice[];
  value: string;
  onChange: (value: string) => void;
  /** Sets the value beside the arrow, for a row that begins with a label. */
  trailing?: boolean;
};

/** The platform's picker behind a face of the app's own. It grows to fill the row that it stands in. */
export const Chooser = ({ label, choices, value, onChange, trailing }: Props): ReactElement => {
  const theme = useTheme();
  const [active, setActive] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);

  const items = useMemo(
    () =>
      choices.map((choice) => (
        <Picker.Item key={choice.value} value={choice.value} label={choice.label} color={theme.text} />
      )),
    [choices, theme],
  );
  const picker = { accessibilityLabel: label, selectedValue: value, onValueChange: (next: string) => onChange(next) };

  const face = (
    <View aria-hidden style={styles.face}>
      {chosen?.colour !== undefined && <Dot colour={chosen.colour} />}
      <Text tone={active ? 'accent' : 'text'} numberOfLines={2} style={[styles.value, trailing && styles.trailing]}>
        {chosen?.label}
      </Text>
      <Icon name="down" />
    </View>
  );

  // On iOS the picker is a tall wheel, so it opens on demand. Elsewhere it opens its own list.
  if (Platform.OS === 'ios') {
    return (
      <>
        <Tappable
          aria-label={label}
          aria-valuetext={chosen?.label}
          onPress={() => setActive(true)}
          style={styles.chooser}
        >
          {face}
        </Tappable>
        {active && (
          <Sheet title={label} onClose={() => setActive(false)}>
            <Picker {...picker} itemStyle={styles.wheel}>
              {items}
            </Picker>
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View style={styles.chooser}>
      {face}
      <Picker
        {...picker}
        // TalkBack reads the name in place of the choice.
        accessibilityLabel={Platform.OS === 'android' ? `${label}, ${chosen?.label}` : label}
        prompt={label}
        onFocus={() => setActive(true)}
        onBlur={() => setActive(false)}
        style={[styles.overlay, { color: theme.clear }]}
      >
        {items}
      </Picker>
    </View>
  );
};

const styles = StyleSheet.create({
  chooser: { flexGrow: 1, flexShrink: 1 },
  face: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 8, minHeight: TARGET },
  value: { flexGrow: 1, flexShrink: 1 },
  trailing: { flexGrow: 0, minWidth: 0 },
  wheel: { fontFamily: FONTS.regular },
  // Android's screen reader skips a view whose opacity is 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.004 },
});
