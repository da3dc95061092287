import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dotted } from '../../../usecases/phrases';
import Logo from '../../assets/images/logo.svg';
import { Text } from '../../components/Text';

/** A test holds this equal to package.json, which Metro would bundle whole. */
const VERSION = '1.0.0';

export const Nameplate = (): ReactElement => (
  <View style={styles.nameplate}>
    <Logo width={64} height={64} aria-hidden />
    <Text size="title" weight="semibold" style={styles.name}>
      Backtime
    </Text>
    <Text size="small" tone="muted">
      {dotted(`Version ${VERSION}`, 'Works offline')}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  nameplate: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  name: { marginTop: 12 },
});
