import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

type Props = { label: string; error?: string; hint?: string; children: ReactNode };

/** The error shares the label's line, so that it shows above the keyboard and moves nothing under the thumb. */
export const Field = ({ label, error, hint, children }: Props): ReactElement => {
  useAnnouncement(error);

  return (
    <View>
      <View style={styles.heading}>
        <Text size="small" tone="muted">
          {label}
        </Text>
        {!!error && (
          <Text role="alert" size="small" weight="semibold" tone="danger" style={styles.error}>
            {error}
          </Text>
        )}
      </View>
      {children}
      {!!hint && (
        <Text size="small" tone="muted" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  error: { flexShrink: 1 },
  hint: { marginTop: 6 },
});
