import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useMeantPress } from '../contexts/taps';
import { TARGET } from '../styles/metrics';

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A button of any content, large enough for a thumb, that shows when it is pressed. */
export const Tappable = ({ style, onPress, ...props }: TappableProps): ReactElement => (
  <Pressable
    role="button"
    {...props}
    onPress={useMeantPress(onPress)}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.55 },
});
