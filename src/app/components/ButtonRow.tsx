import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useShareOfRow } from '../hooks/useShareOfRow';

type Props = { children: ReactNode };

/** Buttons side by side, of equal width where their words allow. They move to a new line rather than cut them short. */
export const ButtonRow = ({ children }: Props): ReactElement => {
  const minWidth = useShareOfRow(Children.toArray(children).length);
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={[styles.slot, { minWidth }]}>{button}</View>)}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  slot: { flexGrow: 1, maxWidth: '100%' },
});
