import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FLAG } from '../../../../../usecases/timeline/axis';
import { MAX_TEXT_SCALE } from '../../../../../usecases/timeline/frame';
import { Text } from '../../../../components/Text';

type Props = { x: number; width: number; text: string };

export const TickLabel = memo(({ x, width, text }: Props): ReactElement => (
  <Text
    testID="timeline-tick"
    size="tiny"
    tone="muted"
    tabular
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_TEXT_SCALE}
    style={[styles.tick, { left: x - width / 2, width }]}
  >
    {text}
  </Text>
));

const styles = StyleSheet.create({
  tick: { position: 'absolute', top: FLAG.rim, textAlign: 'center' },
});
