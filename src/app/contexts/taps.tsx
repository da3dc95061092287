import { createContext, useContext, useId, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { gapMs: 300, distance: 20 };

type Touch = { x: number; y: number; endedAt?: number; pressed?: string; repeats?: string };

const createTapWatch = () => {
  let touch: Touch | undefined;

  return {
    onTouchStart: ({ timeStamp, nativeEvent }: GestureResponderEvent) => {
      const { pageX: x, pageY: y } = nativeEvent.changedTouches[0]!;
      const isSecondTap =
        touch?.endedAt !== undefined &&
        timeStamp - touch.endedAt < DOUBLE_TAP.gapMs &&
        Math.hypot(x - touch.x, y - touch.y) < DOUBLE_TAP.distance;
      touch = { x, y, repeats: isSecondTap ? touch?.pressed : undefined };
    },
    onTouchEnd: ({ timeStamp }: GestureResponderEvent) => {
      const ended = touch;
      if (!ended) return;
      ended.endedAt = timeStamp;
      // A second tap that met no control must not cost a later press, such as a screen reader's.
      setTimeout(() => delete ended.repeats, DOUBLE_TAP.gapMs);
    },
    allows: (control: string): boolean => {
      if (!touch) return true;
      const allowed = (touch.repeats ?? control) === control;
      touch = { ...touch, repeats: undefined, pressed: allowed ? control : undefined };
      return allowed;
    },
  };
};

const TapScope = createContext<(control: string) => boolean>(() => true);

export const TapWatcher = ({ children }: { children: ReactNode }): ReactElement => {
  const [{ allows, ...handlers }] = useState(createTapWatch);

  return (
    <View {...handlers} style={styles.watcher}>
      <TapScope value={allows}>{children}</TapScope>
    </View>
  );
};

/**
 * Drops the second half of a double tap when the first has put this control under the thumb, where it would change
 * a duration or a link unseen. Quick taps on one control all count.
 */
export const useMeantPress = (onPress: () => void): (() => void) => {
  const allows = useContext(TapScope);
  const control = useId();
  return () => allows(control) && onPress();
};

const styles = StyleSheet.create({
  watcher: { flex: 1 },
});
