import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScheduledPlan } from '../../../entities/schedule';
import type { TimeLabels } from '../../../usecases/time/timeLabels';
import { zoneText } from '../../../usecases/time/wallText';
import { Text } from '../../components/Text';
import { usePreferences } from '../../contexts/runtime';
import { useTheme } from '../../contexts/theme';
import { GUTTER } from '../../styles/metrics';

type Props = { scheduled: ScheduledPlan; labels: TimeLabels };

/** The setup start and the event start, joined by an arrow that points back in time. */
export const SetupSpan = ({ scheduled: { plan, schedule }, labels }: Props): ReactElement => {
  const { muted } = useTheme();
  const deviceZone = usePreferences((preferences) => preferences.timeZone);
  const { timeZone } = plan.event.targetStart;
  const setup = labels.read(schedule.setupStart);

  return (
    <View testID="setup-span" style={styles.span}>
      <View style={styles.times}>
        <View
          accessible
          role="group"
          aria-label={`Setup starts ${labels.time(schedule.setupStart)}`}
          style={styles.setup}
        >
          <Text size="small" tone="muted">
            Setup starts
          </Text>
          <Text size="display" weight="bold" tone="accent" tabular>
            {setup.clock}
          </Text>
        </View>
        {/* The length wraps out of sight where the two times leave it no room. The Summary has it too. */}
        <View style={styles.between}>
          <View style={styles.strut} />
          {schedule.setupStart !== null && (
            <View style={[styles.arrow, { borderColor: muted }]}>
              <Text size="small" tone="muted">
                {labels.setupSpan()}
              </Text>
              <View style={[styles.arrowHead, { borderColor: muted }]} />
            </View>
          )}
        </View>
        <View accessible style={styles.event}>
          <Text size="small" tone="muted" style={styles.right}>
            {`Event, ${labels.date(schedule.eventStart)}`}
          </Text>
          <Text size="display" weight="bold" tabular style={styles.right}>
            {labels.time(schedule.eventStart)}
          </Text>
        </View>
      </View>
      <View style={styles.notes}>
        {setup.markers.length > 0 && (
          <Text aria-hidden size="small" tone="accent">
            {setup.markers.join(' ')}
          </Text>
        )}
        {timeZone !== deviceZone && (
          <Text size="small" tone="muted" style={[styles.right, styles.zone]}>
            {zoneText(timeZone)}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  times: { flexDirection: 'row', alignItems: 'flex-start' },
  span: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  setup: { maxWidth: '55%' },
  event: { flexShrink: 1 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  zone: { flexGrow: 1, maxWidth: '100%' },
  right: { textAlign: 'right' },
  between: { flex: 1, height: 40, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  strut: { width: 1, height: 40 },
  arrow: {
    flexGrow: 1,
    height: 33,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: 10,
    paddingBottom: 3,
    borderBottomWidth: 1,
  },
  arrowHead: {
    position: 'absolute',
    left: 1,
    bottom: -4,
    width: 7,
    height: 7,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    transform: [{ rotate: '45deg' }],
  },
});
