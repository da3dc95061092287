import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ScheduledPlan } from '../../../../entities/schedule';
import { ChangeBar } from '../../../components/ChangeBar';
import { Problem } from '../../../components/Problem';
import { usePlanner } from '../../../contexts/runtime';
import { useTheme } from '../../../contexts/theme';
import { useKeyboardIsUp } from '../../../hooks/useKeyboardIsUp';
import { GUTTER, RADIUS } from '../../../styles/metrics';

type Props = {
  scheduled: ScheduledPlan;
  problem: string | null;
  raised: boolean;
  /** A typed duration is about to become the last change, so Undo would not undo the one on show. */
  pending: boolean;
  children: ReactNode;
};

/** Takes its own room under the chart. News of a change goes on top, so that no control moves under the thumb. */
export const Panel = ({ scheduled, problem, raised, pending, children }: Props): ReactElement => {
  const { line } = useTheme();
  const changed = usePlanner(({ lastChange }) => lastChange !== null);
  const typing = useKeyboardIsUp() || pending;

  return (
    <View testID="timeline-panel" style={[styles.panel, raised && styles.raised, { borderColor: line }]}>
      {!typing && (
        <ScrollView
          alwaysBounceVertical={false}
          // Up to Android 10, a field that keeps the focus once the keyboard is hidden would cost Undo its first tap.
          keyboardShouldPersistTaps="handled"
          style={[styles.change, changed && styles.news]}
        >
          <ChangeBar scheduled={scheduled} />
        </ScrollView>
      )}
      {!!problem && (
        <View style={styles.news}>
          <Problem text={problem} />
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  // The side borders lie just off the screen, and show only where they round the corners.
  panel: { flexShrink: 1, marginHorizontal: -1, paddingHorizontal: GUTTER, borderWidth: 1, borderBottomWidth: 0 },
  raised: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  change: { flexGrow: 0 },
  news: { marginTop: 10 },
});
