import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { UNASSIGNED } from '../../../../entities/vendorColours';
import { BAR } from '../../../../usecases/timeline/shapes';
import { Text } from '../../../components/Text';
import { Bar } from '../Bar';

const SAMPLE = { from: 1, to: 21 };

const SIGNS = [
  { text: 'Start by, finish by', critical: false, body: SAMPLE, float: null },
  { text: 'Critical', critical: true, body: SAMPLE, float: null },
  { text: 'Float', critical: false, body: null, float: SAMPLE },
];

export const ChartKey = (): ReactElement => (
  <View testID="timeline-key" aria-hidden style={styles.key}>
    {SIGNS.map(({ text, ...shape }) => (
      <View key={text} style={styles.sign}>
        <Svg width={SAMPLE.to} height={BAR.height}>
          <Bar {...shape} colour={UNASSIGNED.colour} y={BAR.height / 2} />
        </Svg>
        <Text size="tiny" tone="muted" maxFontSizeMultiplier={1.5}>
          {text}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    rowGap: 2,
    paddingVertical: 8,
  },
  sign: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
