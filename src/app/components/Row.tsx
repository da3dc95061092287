import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/theme';
import { GUTTER } from '../styles/metrics';
import { Tappable, type TappableProps } from './Tappable';

type Props = Partial<Omit<TappableProps, 'children'>> & { children: ReactNode };

/** A full-width line of a list, over a hairline. It is a button when it has `onPress`. */
export const Row = ({ style, onPress, ...props }: Props): ReactElement => {
  const rowStyle = [styles.row, { borderBottomColor: useTheme().line }, style];
  return onPress ? (
    <Tappable {...props} onPress={onPress} style={rowStyle} />
  ) : (
    <View testID={props.testID} style={rowStyle}>
      {props.children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderBottomWidth: 1,
  },
});
