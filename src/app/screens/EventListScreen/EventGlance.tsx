import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventHeading } from '../../../entities/plan';
import { countClashes } from '../../../usecases/computeArrivals';
import { clashCountText, dotted, taskCountText } from '../../../usecases/phrases';
import { createTimeLabels } from '../../../usecases/time/timeLabels';
import { clockText, dateParts } from '../../../usecases/time/wallText';
import { placeTarget, wallAt, yearAt } from '../../../usecases/time/wallTime';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePreferences } from '../../contexts/runtime';
import { useTheme } from '../../contexts/theme';
import { usePlan } from '../../hooks/usePlan';
import { clockOf } from '../../stores/createPreferences';
import { RADIUS } from '../../styles/metrics';

type Props = { event: EventHeading; now: number };

export const EventGlance = ({ event, now }: Props): ReactElement => {
  const theme = useTheme();
  const clock = usePreferences(clockOf);
  const { scheduled, failed } = usePlan(event.id);

  const { timeZone } = event.targetStart;
  const wall = wallAt(placeTarget(event.targetStart), timeZone);
  const { weekday, day, month, year } = dateParts(wall);
  const clashCount = scheduled ? countClashes(scheduled.schedule) : 0;
  const setupStart = scheduled ? createTimeLabels(scheduled, clock, now).time(scheduled.schedule.setupStart) : '…';

  return (
    <>
      <View style={[styles.date, { backgroundColor: theme.soft }]}>
        <Text size="tiny" weight="semibold" tone="muted" style={styles.month}>
          {month}
        </Text>
        <Text size="display" weight="bold">
          {day}
        </Text>
        {year !== yearAt(now, timeZone) && (
          <Text size="tiny" tone="muted">
            {year}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.words}>
          <Text size="title" weight="semibold" numberOfLines={2}>
            {event.name}
          </Text>
          <Text size="small" tone="muted">
            {dotted(`${weekday} ${clockText(wall, clock)}`, scheduled && taskCountText(scheduled.plan.tasks.length))}
          </Text>
          <Text size="small" weight="semibold" tone={failed ? 'danger' : 'accent'}>
            {failed ? "Couldn't read its tasks" : `Setup starts ${setupStart}`}
          </Text>
        </View>
        {clashCount > 0 && (
          <View style={[styles.clashes, { backgroundColor: theme.clashTint }]}>
            <Icon name="warning" size={16} tone="clash" />
            <Text size="tiny" weight="semibold" tone="clash">
              {clashCountText(clashCount)}
            </Text>
          </View>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  date: { minWidth: 52, alignItems: 'center', padding: 7, borderRadius: RADIUS.control },
  month: { textTransform: 'uppercase' },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  words: { flexGrow: 1, flexBasis: 160, maxWidth: '100%', gap: 1 },
  clashes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
