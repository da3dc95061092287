import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DeleteAllConfirmation } from './DeleteAllConfirmation';

export const DeleteAllRow = (): ReactElement => {
  const [stage, setStage] = useState<'idle' | 'asking' | 'done'>('idle');

  useFocusEffect(useCallback(() => () => setStage('idle'), []));
  useAnnouncement(stage === 'done' ? 'All data deleted' : null);

  return (
    <>
      <Row aria-label="Delete all data" onPress={() => setStage('asking')}>
        <Icon name="delete" tone="danger" />
        <Text tone="danger" style={styles.title}>
          Delete all data
        </Text>
        {stage === 'done' && (
          <Text size="small" weight="semibold" tone="muted">
            Deleted
          </Text>
        )}
      </Row>
      {stage === 'asking' && <DeleteAllConfirmation onClose={() => setStage('idle')} onDone={() => setStage('done')} />}
    </>
  );
};

const styles = StyleSheet.create({
  title: { flex: 1 },
});
