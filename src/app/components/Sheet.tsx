import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMeantPress } from '../contexts/taps';
import { useTheme } from '../contexts/theme';
import { GUTTER, RADIUS } from '../styles/metrics';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

type Props = { title: string; onClose: () => void; children: ReactNode };

const SLIDE_DISTANCE = 240;

/** A bottom sheet, open for as long as it is mounted. */
export const Sheet = ({ title, onClose, children }: Props): ReactElement => {
  const { ground } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.value }] }));

  useEffect(() => {
    offset.value = withTiming(0, { duration: 200, easing: Easing.out(Easing.cubic) });
  }, [offset]);

  return (
    <Overlay title={title}>
      <Modal visible onDismiss={useMeantPress(onClose)} overlayAccessibilityLabel="Close" style={styles.placement}>
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            { backgroundColor: ground, maxHeight: height * 0.8, paddingBottom: bottom + 12 },
            slide,
          ]}
        >
          <View style={styles.heading}>
            <Text role="heading" size="title" weight="semibold" style={styles.title}>
              {title}
            </Text>
            <Button kind="plain" tone="accent" onPress={onClose}>
              Done
            </Button>
          </View>
          {children}
        </Animated.View>
      </Modal>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 10, paddingTop: 8 },
  title: { flex: 1 },
});
