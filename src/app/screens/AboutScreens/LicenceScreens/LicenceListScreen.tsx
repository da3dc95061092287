import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { SettingsScreenProps } from '../../../navigation/routes';
import { GUTTER } from '../../../styles/metrics';
import LICENCES from './licences.json';

export const LicenceListScreen = ({ navigation }: SettingsScreenProps<'LicenceList'>): ReactElement => (
  <Screen title="Licences" onBack={navigation.goBack}>
    <List
      data={LICENCES}
      ListHeaderComponent={
        <Text tone="muted" style={styles.thanks}>
          Backtime is made with these open-source works.
        </Text>
      }
      renderItem={({ item: { name, licence } }) => (
        <Row aria-label={`${name}, ${licence}`} onPress={() => navigation.navigate('Licence', { name })}>
          <View style={styles.words}>
            <Text>{name}</Text>
            <Text size="small" tone="muted">
              {licence}
            </Text>
          </View>
          <Icon name="forward" tone="muted" />
        </Row>
      )}
    />
  </Screen>
);

const styles = StyleSheet.create({
  thanks: { paddingHorizontal: GUTTER, paddingVertical: 8 },
  words: { flex: 1 },
});
