import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { ScheduledPlan } from '../../../entities/schedule';
import { arriveEarlier } from '../../../usecases/arriveEarlier';
import { countClashes } from '../../../usecases/computeArrivals';
import { isRefusal, refuseAnotherTask, type Refusal } from '../../../usecases/edits/edit';
import type { TaskDraft } from '../../../usecases/edits/saveTask';
import { clashCountText } from '../../../usecases/phrases';
import { Button } from '../../components/Button';
import { ChangeBar } from '../../components/ChangeBar';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { usePlanner } from '../../contexts/runtime';
import { useTimeLabels } from '../../hooks/useTimeLabels';
import { withPlan } from '../../navigation/withPlan';
import { GUTTER } from '../../styles/metrics';
import { ArrivalsSegment } from './ArrivalsSegment';
import { SetupSpan } from './SetupSpan';
import { SummarySegment } from './SummarySegment';
import { TasksSegment } from './TasksSegment';
import { Tools, type Tool } from './Tools';

/** Below this height, in units of the text size, the row of buttons scrolls with the list to leave it room. */
const ROOMY_HEIGHT = 700;

export const EventDetailScreen = withPlan<'EventDetail'>(({ navigation, scheduled }) => {
  const { id: eventId, name } = scheduled.plan.event;
  const labels = useTimeLabels(scheduled);
  const { height, fontScale } = useWindowDimensions();
  const [segment, setSegment] = useState<'tasks' | 'vendors' | 'summary'>('tasks');
  const [refused, setRefused] = useState<(Refusal & { on: ScheduledPlan }) | null>(null);

  const dismissChange = usePlanner((planner) => planner.dismissChange);
  useEffect(() => dismissChange, [dismissChange]);

  const openTask = useCallback(
    (taskId: string) => navigation.navigate('TaskForm', { eventId, taskId }),
    [navigation, eventId],
  );

  const openTool = useCallback((tool: Tool) => navigation.navigate(tool, { eventId }), [navigation, eventId]);

  const openForm = (draft?: TaskDraft | Refusal) => {
    if (draft && isRefusal(draft)) setRefused({ ...draft, on: scheduled });
    else navigation.navigate('TaskForm', { eventId, draft });
  };

  const addTask = () => {
    setSegment('tasks');
    openForm(refuseAnotherTask(scheduled.plan) ?? undefined);
  };

  const clashCount = countClashes(scheduled.schedule);
  const hasTasks = scheduled.plan.tasks.length > 0;
  const pinTools = height / fontScale >= ROOMY_HEIGHT || !hasTasks;
  const tools = <Tools hasTasks={hasTasks} onOpen={openTool} />;
  const shared = { scheduled, labels, tools: pinTools ? null : tools, onOpenTask: openTask };

  return (
    <Screen
      title={name}
      titleLines={1}
      onBack={navigation.goBack}
      actions={
        <IconButton icon="edit" label="Edit event" onPress={() => navigation.navigate('EditEvent', { eventId })} />
      }
    >
      <SetupSpan scheduled={scheduled} labels={labels} />
      {pinTools && tools}
      <View style={styles.segments}>
        <Segments
          value={segment}
          onChange={setSegment}
          options={[
            { value: 'tasks', label: 'Tasks' },
            { value: 'vendors', label: 'Vendors', warning: clashCount > 0 ? clashCountText(clashCount) : undefined },
            { value: 'summary', label: 'Summary' },
          ]}
        />
      </View>
      {segment === 'tasks' && <TasksSegment {...shared} />}
      {segment === 'vendors' && (
        <ArrivalsSegment {...shared} onArriveEarlier={(vendorId) => openForm(arriveEarlier(scheduled, vendorId))} />
      )}
      {segment === 'summary' && <SummarySegment {...shared} />}
      <Footer>
        <ChangeBar scheduled={scheduled} />
        <Problem text={refused?.on === scheduled ? refused.refusal : null} />
        <Button icon="add" onPress={addTask}>
          Add task
        </Button>
      </Footer>
    </Screen>
  );
});

const styles = StyleSheet.create({
  segments: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
