import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ScheduledPlan } from '../../../../entities/schedule';
import { dotted } from '../../../../usecases/phrases';
import { spokenTask, tasksByStart } from '../../../../usecases/runSheet';
import type { TimeLabels } from '../../../../usecases/time/timeLabels';
import { Leeway } from '../../../components/Leeway';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../contexts/theme';
import { RADIUS } from '../../../styles/metrics';

type Props = { scheduled: ScheduledPlan; labels: TimeLabels };

export const ExampleChart = ({ scheduled, labels }: Props): ReactElement => {
  const theme = useTheme();
  const { eventStart } = scheduled.schedule;
  const setupStart = scheduled.schedule.setupStart ?? eventStart;

  const share = (elapsed: number) => `${(100 * elapsed) / (eventStart - setupStart)}%` as const;
  const between = (from: number, to: number): ViewStyle => ({
    left: share(from - setupStart),
    width: share(to - from),
  });

  return (
    <View style={[styles.card, { backgroundColor: theme.soft }]}>
      <View style={styles.spread}>
        <Text size="small" weight="semibold" tone="muted">
          Setup {labels.time(setupStart)}
        </Text>
        <Text size="small" weight="semibold" tone="accent" style={styles.end}>
          {scheduled.plan.event.name} {labels.time(eventStart)}
        </Text>
      </View>
      <View style={[styles.plot, { borderRightColor: theme.accent }]}>
        {tasksByStart(scheduled).map((entry) => {
          const { task, times, crew } = entry;
          const paint = { backgroundColor: crew.colour, borderColor: times.critical ? theme.text : crew.colour };
          return (
            <View key={task.id} accessible role="img" aria-label={spokenTask(entry, labels)}>
              <View style={[styles.spread, styles.caption]}>
                <Text size="small" tone="muted" style={styles.name}>
                  <Text size="small" weight="semibold">
                    {task.name}
                  </Text>
                  {` · ${dotted(crew.name, `${task.durationMin} min`)}`}
                </Text>
                <Leeway times={times} />
              </View>
              <View style={styles.lane}>
                {!times.critical && (
                  <View style={[styles.whisker, between(times.es, times.ls), { borderColor: crew.colour }]}>
                    <View style={[styles.thread, { backgroundColor: crew.colour }]} />
                  </View>
                )}
                <View style={[styles.bar, between(times.ls, times.lf), paint]} />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, padding: 14, borderRadius: RADIUS.control },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  end: { marginLeft: 'auto' },
  plot: { gap: 10, paddingVertical: 4, borderRightWidth: 2 },
  caption: { paddingRight: 8, paddingBottom: 4 },
  name: { flexShrink: 1 },
  lane: { height: 16 },
  whisker: { position: 'absolute', top: 4, height: 8, justifyContent: 'center', borderLeftWidth: 1.5 },
  thread: { height: 1.5 },
  bar: { position: 'absolute', height: '100%', borderWidth: 2, borderRadius: 4 },
});
