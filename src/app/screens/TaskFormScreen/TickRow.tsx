import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';

type Props = {
  text: string;
  note?: string;
  ticked: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export const TickRow = ({ text, note, ticked, disabled, onPress, style }: Props): ReactElement => {
  const box = ticked ? 'ticked' : 'unticked';

  return (
    <Tappable role="checkbox" aria-checked={ticked} disabled={disabled} onPress={onPress} style={[styles.row, style]}>
      <Icon name={disabled ? 'blocked' : box} tone={ticked ? 'accent' : 'muted'} />
      <View style={styles.words}>
        <Text tone={disabled ? 'muted' : 'text'} style={styles.text}>
          {text}
        </Text>
        {note !== undefined && (
          <Text size="small" tone="muted" numberOfLines={1} style={styles.text}>
            {note}
          </Text>
        )}
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: { flexShrink: 1 },
});
