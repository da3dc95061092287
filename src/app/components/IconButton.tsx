import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

type Props = { icon: IconName; label: string; onPress: () => void; tone?: Tone; size?: number; disabled?: boolean };

export const IconButton = ({ icon, label, onPress, tone, size = 24, disabled }: Props): ReactElement => (
  <Tappable
    aria-label={label}
    onPress={onPress}
    disabled={disabled}
    style={[styles.button, disabled && styles.disabled]}
  >
    <Icon name={icon} size={size} tone={tone} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
