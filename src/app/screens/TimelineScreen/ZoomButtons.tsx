import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spanText } from '../../../usecases/time/wallText';
import { finerGrid, type Grid } from '../../../usecases/timeline/frame';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS } from '../../styles/metrics';

type Props = { grid: Grid; onZoom: (grid: Grid) => void };

export const ZoomButtons = memo(({ grid, onZoom }: Props): ReactElement => {
  const { soft } = useTheme();
  const coarser = finerGrid(grid, -1);
  const finer = finerGrid(grid, 1);
  useAnnouncement(`${spanText(grid)} grid`);

  return (
    <View style={[styles.zoom, { backgroundColor: soft }]}>
      <IconButton icon="minus" label="Zoom out" size={20} disabled={coarser === grid} onPress={() => onZoom(coarser)} />
      <Text testID="timeline-grid" weight="semibold" maxFontSizeMultiplier={1.3} style={styles.grid}>
        {spanText(grid)}
      </Text>
      <IconButton icon="add" label="Zoom in" size={20} disabled={finer === grid} onPress={() => onZoom(finer)} />
    </View>
  );
});

const styles = StyleSheet.create({
  zoom: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  grid: { minWidth: 50, textAlign: 'center' },
});
