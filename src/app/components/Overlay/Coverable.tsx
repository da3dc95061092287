import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** Covers the screens, and returns the way to uncover them. */
export const CoverScope = createContext<(() => () => void) | null>(null);

/**
 * Keeps a screen reader out of its children while an Overlay is open. Paper marks its modals as such,
 * but Android ignores the mark, and iOS applies it to their siblings, of which a portal has none.
 */
export const Coverable = ({ children }: Props): ReactElement => {
  const [covers, setCovers] = useState(0);

  const cover = useCallback(() => {
    setCovers((count) => count + 1);
    return () => setCovers((count) => count - 1);
  }, []);

  return (
    <View
      // Otherwise the native view exists only while it is hidden, and every screen is moved in and out of it.
      collapsable={false}
      accessibilityElementsHidden={covers > 0}
      importantForAccessibility={covers > 0 ? 'no-hide-descendants' : 'auto'}
      style={styles.screens}
    >
      <CoverScope value={cover}>{children}</CoverScope>
    </View>
  );
};

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
