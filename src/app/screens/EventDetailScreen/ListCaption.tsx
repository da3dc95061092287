import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { GUTTER } from '../../styles/metrics';

type Props = { tools: ReactNode; text: string; count: string; clashing?: boolean };

export const ListCaption = ({ tools, text, count, clashing }: Props): ReactElement => (
  <>
    {tools}
    <View style={styles.caption}>
      <Text size="small" tone="muted">
        {text}
      </Text>
      <Text size="small" tone={clashing ? 'clash' : 'muted'} weight={clashing ? 'semibold' : 'regular'}>
        {count}
      </Text>
    </View>
  </>
);

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingVertical: 3,
  },
});
