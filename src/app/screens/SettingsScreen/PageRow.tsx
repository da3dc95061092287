import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

type Props = { icon: IconName; title: string; onPress: () => void };

export const PageRow = ({ icon, title, onPress }: Props): ReactElement => (
  <Row onPress={onPress}>
    <Icon name={icon} />
    <Text style={styles.title}>{title}</Text>
    <Icon name="forward" tone="muted" />
  </Row>
);

const styles = StyleSheet.create({
  title: { flex: 1 },
});
