import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { criticalPath } from '../../../../usecases/criticalPath';
import { countTasksOf } from '../../../../usecases/edits/vendorEdits';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { GUTTER, TARGET } from '../../../styles/metrics';
import type { SegmentProps } from '../segment';
import { useTimeColumnWidth } from '../useTimeColumnWidth';
import { CriticalRow } from './CriticalRow';

export const SummarySegment = ({ scheduled, labels, tools, onOpenTask }: SegmentProps): ReactElement => {
  const { plan, schedule } = scheduled;
  const steps = useMemo(() => criticalPath(scheduled), [scheduled]);
  const timeWidth = useTimeColumnWidth(schedule, labels);
  const clockChange = labels.clockChangeNote();
  const oneChain = steps.every((step, place) => place === 0 || step.linkedToPrevious);

  const figures = {
    'Setup start': labels.time(schedule.setupStart),
    'Event start': labels.time(schedule.eventStart),
    'Total setup span': labels.setupSpan(),
    'Critical tasks': steps.length === 0 ? '0' : `${steps.length} of ${plan.tasks.length}`,
    'Tasks without a vendor': String(countTasksOf(plan, null)),
  };

  const header = (
    <>
      {tools}
      {Object.entries(figures).map(([name, value]) => (
        <Row key={name} testID="figure" style={styles.figure}>
          <Text tone="muted" style={styles.text}>
            {name}
          </Text>
          <Text weight="semibold" tabular style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
      {clockChange !== null && (
        <Row>
          <Icon name="clock" size={20} />
          <Text size="small" style={styles.text}>
            {clockChange}
          </Text>
        </Row>
      )}
      {steps.length > 0 && (
        <View style={styles.heading}>
          <Text role="heading" weight="semibold">
            Critical path
          </Text>
          <Text size="small" tone="muted">
            {oneChain
              ? 'Shorten these to start setup later.'
              : 'Several chains tie. Shorten each to start setup later.'}
          </Text>
        </View>
      )}
    </>
  );

  return (
    <List
      tabIndex={steps.length === 0 ? 0 : undefined}
      data={steps}
      ListHeaderComponent={header}
      renderItem={({ item }) => <CriticalRow step={item} labels={labels} timeWidth={timeWidth} onOpen={onOpenTask} />}
    />
  );
};

const styles = StyleSheet.create({
  figure: { minHeight: TARGET, flexWrap: 'wrap', rowGap: 0 },
  text: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  heading: { paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 4 },
});
