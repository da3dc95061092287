import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TEXT_SCALE } from '../../../usecases/timeline/frame';
import { Text } from '../../components/Text';
import { TYPE_SIZES } from '../../styles/type';

type Props = { onWidth: (width: number) => void; onTextScale: (scale: number) => void; children: ReactNode };

/** Measures the chart's width, and how large its text comes out. A covered screen has no size, and reports none. */
export const ChartRoom = ({ onWidth, onTextScale, children }: Props): ReactElement => (
  <View style={styles.room} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidth(layout.width)}>
    <View
      aria-hidden
      style={styles.sample}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && onTextScale(layout.height / TYPE_SIZES.tiny.lineHeight)
      }
    >
      <Text size="tiny" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        0
      </Text>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: '29%' },
  sample: { position: 'absolute', opacity: 0 },
});
