import type { ReactElement } from 'react';

import { Text } from '../../../components/Text';
import type { SettingsScreenProps } from '../../../navigation/routes';
import { Article } from '../Article';
import LICENCES from './licences.json';

export const LicenceScreen = ({ navigation, route }: SettingsScreenProps<'Licence'>): ReactElement => {
  const { name, paragraphs } = LICENCES.find((entry) => entry.name === route.params.name)!;

  return (
    <Article title={name} onBack={navigation.goBack}>
      {paragraphs.map((paragraph, place) => (
        <Text key={place} size="small">
          {paragraph}
        </Text>
      ))}
    </Article>
  );
};
