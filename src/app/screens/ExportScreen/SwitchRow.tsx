import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

/** The whole row takes a tap, since a switch is smaller than a thumb. A screen reader meets only the switch. */
export const SwitchRow = ({ label, hint, value, onChange }: Props): ReactElement => (
  <Row role={undefined} accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.row}>
    <View style={styles.words}>
      <Text aria-hidden>{label}</Text>
      {hint !== undefined && (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
    <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  words: { flex: 1 },
});
