import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChangeReport } from '../../../usecases/describeChange';
import { Dot } from '../Dot';
import { Icon } from '../Icon';
import { List } from '../List';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

type Props = { change: ChangeReport; onClose: () => void };

export const ChangeSheet = ({ change, onClose }: Props): ReactElement => (
  <Sheet title={change.arrivals.length > 0 ? 'Vendors to tell' : 'New clashes'} onClose={onClose}>
    <List
      tabIndex={0}
      data={[...change.arrivals, ...change.newClashes]}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Row testID="new-clash">
            <Icon name="warning" size={18} tone="clash" />
            <Text tone="clash" style={styles.text}>{`New clash: ${item}`}</Text>
          </Row>
        ) : (
          <Row testID="moved-arrival">
            <Dot colour={item.vendor.colour} />
            <View style={styles.arrival}>
              <Text weight="semibold" style={styles.text}>
                {item.vendor.name}
              </Text>
              <Text tabular style={styles.text}>
                {item.shift}
              </Text>
            </View>
          </Row>
        )
      }
    />
  </Sheet>
);

const styles = StyleSheet.create({
  arrival: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  text: { flexShrink: 1 },
});
