import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../contexts/theme';
import { useShareOfRow } from '../hooks/useShareOfRow';
import { RADIUS, TARGET } from '../styles/metrics';
import { Icon } from './Icon';
import { Text } from './Text';

type Props<Value extends string> = {
  /** `warning` puts the clash sign on a segment, and is added to its name. */
  options: { value: Value; label: string; warning?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Built on Paper's ripple, since its SegmentedButtons cut their words short at 320 px and with large text. */
export const Segments = <Value extends string>({ options, value, onChange }: Props<Value>): ReactElement => {
  const theme = useTheme();
  const minWidth = useShareOfRow(options.length);

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: theme.soft }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="tab"
            aria-selected={chosen}
            aria-label={option.warning && `${option.label}, ${option.warning}`}
            borderless
            onPress={() => onChange(option.value)}
            style={[styles.segment, { minWidth }]}
          >
            <View style={[styles.face, chosen && { backgroundColor: theme.raised }]}>
              {!!option.warning && <Icon name="warning" size={18} tone="clash" />}
              <Text weight="semibold" tone={chosen ? 'text' : 'muted'} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: { flexGrow: 1, maxWidth: '100%', padding: 3, borderRadius: RADIUS.control },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TARGET - 6,
    paddingHorizontal: 4,
    borderRadius: RADIUS.control - 2,
  },
  label: { flexShrink: 1 },
});
