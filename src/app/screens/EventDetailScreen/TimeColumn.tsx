import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimeReading } from '../../../usecases/time/timeLabels';
import { Text } from '../../components/Text';
import type { Tone } from '../../styles/theme';

type Props = { start: TimeReading; finish?: TimeReading; width: number; tone?: Tone };

export const TimeColumn = ({ start, finish, width, tone }: Props): ReactElement => {
  const markersOf = (reading: TimeReading) =>
    reading.markers.map((marker) => (
      <Text key={marker} size="tiny" tone={tone ?? 'muted'} style={{ width }}>
        {marker}
      </Text>
    ));

  return (
    <View style={{ minWidth: width }}>
      <Text weight="bold" tone={tone} tabular>
        {start.clock}
      </Text>
      {markersOf(start)}
      {finish && (
        <Text size="small" tone="muted" tabular>
          {finish.clock}
        </Text>
      )}
      {finish && markersOf(finish)}
    </View>
  );
};
