import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import type { SettingsScreenProps } from '../../navigation/routes';
import { ClockSetting } from './ClockSetting';
import { DeleteAllRow } from './DeleteAllRow';
import { Nameplate } from './Nameplate';
import { PageRow } from './PageRow';
import { Section } from './Section';

export const SettingsScreen = ({ navigation }: SettingsScreenProps<'SettingsHome'>): ReactElement => (
  <Screen title="Settings">
    <ScrollView contentContainerStyle={styles.content}>
      <Section title="Clock">
        <ClockSetting />
      </Section>
      <Section title="About">
        <PageRow icon="clock" title="How times are worked out" onPress={() => navigation.navigate('Method')} />
        <PageRow icon="lock" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <PageRow icon="document" title="Licences" onPress={() => navigation.navigate('LicenceList')} />
      </Section>
      <Section title="Data">
        <DeleteAllRow />
      </Section>
      <Nameplate />
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 26, paddingTop: 14, paddingBottom: 32 },
});
