import type { ReactElement } from 'react';

import type { SettingsScreenProps } from '../../navigation/routes';
import { Article } from './Article';
import { Lead } from './Lead';
import { Passage } from './Passage';

export const PrivacyScreen = ({ navigation }: SettingsScreenProps<'Privacy'>): ReactElement => (
  <Article title="Privacy" onBack={navigation.goBack}>
    <Lead title="Your plans stay with you" text="Backtime collects no data, and shares none with anyone." />
    <Passage
      icon="lock"
      title="Kept on this phone"
      text="Events, vendors, tasks and notes are stored on this phone. There is no account, no advertising and no tracking. The app never uses the network, and asks for no permission."
    />
    <Passage
      icon="share"
      title="You choose what to send"
      text="Copy and Share hand over the text in the Export preview, and nothing else. Notes are left out unless you include them."
    />
    <Passage
      icon="copy"
      title="Backups"
      text="On an iPhone, your events are part of your own device backup, in iCloud or on a computer. On Android, cloud backup is turned off for Backtime, so removing the app or losing the phone loses your events."
    />
    <Passage
      icon="delete"
      title="Deleting"
      text="What you delete is overwritten in the app's database. Delete all data, in Settings, removes every event. It can't reach an earlier backup, or text that you have already copied or sent."
    />
  </Article>
);
