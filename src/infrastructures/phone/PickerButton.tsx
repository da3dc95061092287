import type { ReactElement } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';

import type { WallTimePickerProps } from '../../clients/wallTimePicker';

type Props = Pick<WallTimePickerProps, 'label' | 'valueText' | 'children'> & { onOpen: () => void };

export const PickerButton = ({ label, valueText, onOpen, children }: Props): ReactElement => (
  <Pressable
    role="button"
    aria-label={label}
    aria-valuetext={valueText}
    onPress={() => {
      Keyboard.dismiss();
      onOpen();
    }}
    style={({ pressed }) => pressed && styles.pressed}
  >
    {children}
  </Pressable>
);

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
