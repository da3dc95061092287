import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clashNote, overlapNote, workloadNote } from '../../../../usecases/arrivalNotes';
import type { VendorEntry } from '../../../../usecases/runSheet';
import type { TimeLabels } from '../../../../usecases/time/timeLabels';
import { Dot } from '../../../components/Dot';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../contexts/theme';
import { GUTTER, RADIUS } from '../../../styles/metrics';
import { TimeColumn } from '../TimeColumn';

type Props = {
  entry: VendorEntry;
  everyone: VendorEntry[];
  labels: TimeLabels;
  timeWidth: number;
  onOpen: (vendorId: string) => void;
  onArriveEarlier: (vendorId: string) => void;
};

/** With less room than this for the name and notes, the button moves below them. */
const WORDS_WIDTH = 160;

export const ArrivalRow = ({ entry, everyone, labels, timeWidth, onOpen, onArriveEarlier }: Props): ReactElement => {
  const theme = useTheme();
  const { vendor, arrival } = entry;
  const clash = clashNote(entry, everyone);
  const note = clash ?? workloadNote(entry, labels);
  const overlap = overlapNote(entry, labels);
  const spoken = [vendor.name, arrival !== null && `arrive by ${labels.time(arrival)}`, note, overlap];

  return (
    <View
      style={[
        styles.row,
        clash ? { backgroundColor: theme.clashTint, borderColor: theme.ground } : { borderColor: theme.line },
      ]}
    >
      <Tappable
        testID="arrival-row"
        aria-label={spoken.filter(Boolean).join(', ')}
        accessibilityHint="Lists their tasks"
        disabled={arrival === null}
        onPress={() => onOpen(vendor.id)}
        style={[styles.vendor, { flexBasis: timeWidth + WORDS_WIDTH }]}
      >
        <TimeColumn start={labels.read(arrival)} width={timeWidth} tone={clash ? 'clash' : undefined} />
        <Dot colour={vendor.colour} />
        <View style={styles.words}>
          <Text weight="semibold" numberOfLines={3}>
            {vendor.name}
          </Text>
          <Text size="small" tone={clash ? 'clash' : 'muted'}>
            {note}
          </Text>
          {overlap !== null && (
            <Text size="small" tone="muted">
              {overlap}
            </Text>
          )}
        </View>
      </Tappable>
      {clash !== null && (
        <Tappable
          aria-label={`Arrive earlier: ${vendor.name}`}
          onPress={() => onArriveEarlier(vendor.id)}
          style={[styles.earlier, { borderColor: theme.clash }]}
        >
          <Text size="small" weight="semibold" tone="clash" style={styles.centred}>
            {'Arrive\nearlier'}
          </Text>
        </Tappable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingHorizontal: GUTTER,
    borderBottomWidth: 1,
  },
  vendor: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  words: { flex: 1 },
  earlier: {
    justifyContent: 'center',
    marginVertical: 8,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  centred: { textAlign: 'center' },
});
