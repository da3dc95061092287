import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS } from '../../styles/metrics';

type Props = { onDismiss: () => void };

const COPIED = 'Copied';

/** It takes its own room above the buttons, so it covers nothing and they stay where they are. */
export const CopiedToast = ({ onDismiss }: Props): ReactElement => {
  useAnnouncement(COPIED);

  return (
    <Snackbar
      visible
      elevation={0}
      duration={Snackbar.DURATION_SHORT}
      onDismiss={onDismiss}
      wrapperStyle={styles.placement}
      style={styles.toast}
    >
      <View style={styles.words}>
        <Icon name="check" size={20} tone="ground" />
        <Text weight="semibold" tone="ground">
          {COPIED}
        </Text>
      </View>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  placement: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  toast: { margin: 0, borderRadius: RADIUS.control },
  words: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
