import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import type { ScheduledPlan } from '../../../entities/schedule';
import { readWholeNumber, tidyName } from '../../../entities/typedText';
import { describeChange } from '../../../usecases/describeChange';
import { isRefusal } from '../../../usecases/edits/edit';
import { firstTwo, shortened } from '../../../usecases/phrases';
import { previewTask } from '../../../usecases/previewTask';
import { createTimeLabels } from '../../../usecases/time/timeLabels';
import { ChangeWarnings } from '../../components/ChangeWarnings';
import { Leeway } from '../../components/Leeway';
import { Text } from '../../components/Text';
import { usePreferences } from '../../contexts/runtime';
import { useTheme } from '../../contexts/theme';
import { useKeyboardIsUp } from '../../hooks/useKeyboardIsUp';
import { clockOf } from '../../stores/createPreferences';
import { RADIUS } from '../../styles/metrics';
import { unbroken } from '../../styles/unbroken';
import type { TaskControl } from './taskFormSchema';

type Props = { control: TaskControl; scheduled: ScheduledPlan };

/** A longer preview scrolls, so that the form keeps its room. */
const MOST_OF_SCREEN = 0.24;

/** A long name must not push the vendor's new time out of sight. */
const NAME_LETTERS = 20;

/** What Save would do: the task's times, and who would move. */
export const Preview = ({ control, scheduled }: Props): ReactElement | null => {
  const theme = useTheme();
  const clock = usePreferences(clockOf);
  const { height } = useWindowDimensions();
  const hidden = useKeyboardIsUp();
  const [id, duration, vendorId, newVendorName, predecessorIds, successorIds] = useWatch({
    control,
    name: ['id', 'durationMin', 'vendorId', 'newVendorName', 'predecessorIds', 'successorIds'],
  });

  const preview = useMemo(() => {
    if (hidden) return null;
    const typedVendor = tidyName(newVendorName ?? '');
    const vendor = typedVendor ? { name: typedVendor } : { id: newVendorName === null ? vendorId : null };
    const durationMin = readWholeNumber(duration);
    const outcome = previewTask(scheduled, { id, name: '', durationMin, vendor, predecessorIds, successorIds });
    if (isRefusal(outcome)) return null;

    const { after, times } = outcome;
    const now = Date.now();
    const range = createTimeLabels(after, clock, now).range(times.ls, times.lf);
    return { times, range, change: describeChange(scheduled, after, clock, now) };
  }, [hidden, scheduled, clock, id, duration, vendorId, newVendorName, predecessorIds, successorIds]);
  if (!preview) return null;

  const { times, range, change } = preview;
  return (
    <ScrollView
      testID="preview"
      tabIndex={0}
      alwaysBounceVertical={false}
      style={[styles.preview, { backgroundColor: theme.accentTint, maxHeight: height * MOST_OF_SCREEN }]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.headline}>
        <Text weight="semibold" style={styles.range}>{`Runs ${unbroken(range)}`}</Text>
        <Leeway times={times} />
      </View>
      <ChangeWarnings change={change} />
      <Text size="small">
        {firstTwo(
          change.arrivals,
          ({ vendor, shift }) => `${shortened(vendor.name, NAME_LETTERS)} ${unbroken(shift)}`,
          ' · ',
        ) || 'No arrivals move'}
      </Text>
      {!!change.setup && <Text size="small">{unbroken(change.setup)}</Text>}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  preview: { flexGrow: 0, borderRadius: RADIUS.control },
  content: { paddingHorizontal: 14, paddingVertical: 8 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  range: { flexShrink: 1 },
});
