import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { detailLines } from '../../../usecases/timeline/details';
import { createFrame, openingGrid, type Grid } from '../../../usecases/timeline/frame';
import { DiscardConfirmation } from '../../components/DiscardConfirmation';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useTimeLabels } from '../../hooks/useTimeLabels';
import { withPlan } from '../../navigation/withPlan';
import { Chart } from './Chart';
import { ChartRoom } from './ChartRoom';
import { Panel } from './Panel';
import { ChartKey } from './Panel/ChartKey';
import { TaskDetails } from './Panel/TaskDetails';
import { useDurationEntry } from './useDurationEntry';
import { useSelection } from './useSelection';
import { ZoomButtons } from './ZoomButtons';

export const TimelineScreen = withPlan<'Timeline'>(({ navigation, scheduled }) => {
  const { id: eventId, targetStart } = scheduled.plan.event;
  const { setupStart, eventStart } = scheduled.schedule;
  const labels = useTimeLabels(scheduled);
  const { rows, focus, select } = useSelection(scheduled);
  const selected = focus && rows[focus.row];

  const [width, setWidth] = useState(0);
  const [textScale, setTextScale] = useState(0);
  const [grid, setGrid] = useState<Grid | null>(null);
  const frame = useMemo(() => {
    if (setupStart === null || !width || !textScale) return null;
    const setup = { setupStart, eventStart };
    const room = { width, textScale };
    return createFrame(setup, room, grid ?? openingGrid(setup, room));
  }, [setupStart, eventStart, width, textScale, grid]);
  if (frame && !grid) setGrid(frame.grid);

  const duration = useDurationEntry(selected?.task);
  const { leave, question } = duration;
  usePreventRemove(duration.unsaved, ({ data }) => leave(() => navigation.dispatch(data.action)));
  const turnTo = useCallback(
    (taskId: string | null) =>
      leave(() => {
        Keyboard.dismiss();
        select(taskId);
      }),
    [leave, select],
  );
  const close = useCallback(() => turnTo(null), [turnTo]);
  const selectedId = selected?.task.id;
  const edit = useCallback(
    () => leave(() => navigation.navigate('TaskForm', { eventId, taskId: selectedId })),
    [leave, navigation, eventId, selectedId],
  );

  return (
    <Screen
      title="Timeline"
      onBack={navigation.goBack}
      actions={frame && <ZoomButtons grid={frame.grid} onZoom={setGrid} />}
    >
      <ChartRoom onWidth={setWidth} onTextScale={setTextScale}>
        {rows.length === 0 && <Notice title="No tasks" message="Go back and add a task to see it here." />}
        {frame && (
          <Chart
            frame={frame}
            rows={rows}
            focus={focus}
            timeZone={targetStart.timeZone}
            labels={labels}
            onSelect={turnTo}
            onZoom={setGrid}
          />
        )}
      </ChartRoom>
      <Panel scheduled={scheduled} problem={duration.problem} raised={!!selected} pending={duration.unsaved}>
        {selected ? (
          <TaskDetails
            entry={selected}
            lines={detailLines(rows, focus, labels)}
            duration={duration}
            onEdit={edit}
            onClose={close}
          />
        ) : (
          rows.length > 0 && <ChartKey />
        )}
      </Panel>
      {question && <DiscardConfirmation {...question} />}
    </Screen>
  );
});
