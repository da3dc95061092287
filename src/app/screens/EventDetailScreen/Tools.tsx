import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { GUTTER } from '../../styles/metrics';

export type Tool = 'Timeline' | 'Export' | 'Vendors';

type Props = { hasTasks: boolean; onOpen: (tool: Tool) => void };

export const Tools = memo(({ hasTasks, onOpen }: Props): ReactElement => (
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
));

const styles = StyleSheet.create({
  tools: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
