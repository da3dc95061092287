import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../contexts/theme';
import { GUTTER } from '../styles/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  title: string;
  /** For a title that the planner typed, which may be long. */
  titleLines?: number;
  /** A tab's first screen has none, and gets the large title. */
  onBack?: () => void;
  /** Controls at the end of the title bar. */
  actions?: ReactNode;
  children?: ReactNode;
};

export const Screen = ({ title, titleLines, onBack, actions, children }: Props): ReactElement => {
  const { ground } = useTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: ground, paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.bar, !onBack && styles.firstBar]}>
        {onBack && <IconButton icon="back" label="Back" size={18} onPress={() => onBack()} />}
        <Text
          role="heading"
          size={onBack ? 'title' : 'display'}
          weight={onBack ? 'semibold' : 'bold'}
          numberOfLines={titleLines}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingLeft: 4, paddingRight: 10 },
  firstBar: { paddingLeft: GUTTER },
  title: { flex: 1 },
});
