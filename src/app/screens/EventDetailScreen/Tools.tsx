import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { GUTTER } from '../../styles/metrics';

type Props = { hasTasks: boolean; onOpen: (screen: 'Timeline' | 'Export' | 'Vendors') => void };

export const Tools = ({ hasTasks, onOpen }: Props): ReactElement => (
  <View style={styles.tools}>
    <ButtonRow>
      <Button small kind="outlined" icon="timeline" disabled={!hasTasks} onPress={() => onOpen('Timeline')}>
        Timeline
      </Button>
      <Button small kind="outlined" icon="share" disabled={!hasTasks} onPress={() => onOpen('Export')}>
        Export
      </Button>
      <Button small kind="outlined" icon="truck" label="Manage vendors" onPress={() => onOpen('Vendors')}>
        Vendors
      </Button>
    </ButtonRow>
  </View>
);

const styles = StyleSheet.create({
  tools: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
