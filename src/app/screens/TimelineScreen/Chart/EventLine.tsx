import { memo, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../../contexts/theme';

const WIDTH = 2;

export const EventLine = memo((): ReactElement => {
  const { accent } = useTheme();
  const { height } = useWindowDimensions();

  return (
    <View testID="timeline-event-line" aria-hidden style={styles.line}>
      <Svg width={WIDTH} height={height}>
        <Rect width={WIDTH} height={height} fill={accent} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, left: 0 },
});
