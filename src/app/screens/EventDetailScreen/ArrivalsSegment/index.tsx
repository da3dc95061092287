import { useMemo, useState, type ReactElement } from 'react';

import { countClashes } from '../../../../usecases/computeArrivals';
import { clashCountText, counted } from '../../../../usecases/phrases';
import { vendorsByArrival } from '../../../../usecases/runSheet';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/List';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { ListCaption } from '../ListCaption';
import type { SegmentProps } from '../segment';
import { TaskList } from '../TaskList';
import { useTimeColumnWidth } from '../useTimeColumnWidth';
import { ArrivalRow } from './ArrivalRow';

type Props = SegmentProps & { onArriveEarlier: (vendorId: string) => void };

export const ArrivalsSegment = ({ scheduled, labels, tools, onOpenTask, onArriveEarlier }: Props): ReactElement => {
  const entries = useMemo(() => vendorsByArrival(scheduled), [scheduled]);
  const timeWidth = useTimeColumnWidth(scheduled.schedule, labels);
  const [openId, setOpenId] = useState<string | null>(null);

  if (entries.length === 0) {
    return (
      <>
        {tools}
        <Notice
          picture={<Icon name="truck" size={56} tone="muted" />}
          title="No vendors yet"
          message="Give a task a vendor, and their arrival time shows here."
        />
      </>
    );
  }

  const clashCount = countClashes(scheduled.schedule);
  const count = clashCount > 0 ? clashCountText(clashCount) : counted(entries.length, 'vendor');
  const open = entries.find(({ vendor }) => vendor.id === openId);
  const openTask = (taskId: string) => {
    setOpenId(null);
    onOpenTask(taskId);
  };

  return (
    <>
      <List
        tabIndex={scheduled.plan.tasks.length === 0 ? 0 : undefined}
        data={entries}
        ListHeaderComponent={<ListCaption tools={tools} text="Arrive by" count={count} clashing={clashCount > 0} />}
        renderItem={({ item }) => (
          <ArrivalRow
            entry={item}
            everyone={entries}
            labels={labels}
            timeWidth={timeWidth}
            onOpen={setOpenId}
            onArriveEarlier={onArriveEarlier}
          />
        )}
      />
      {open && (
        <Sheet title={open.vendor.name} onClose={() => setOpenId(null)}>
          <TaskList entries={open.tasks} scheduled={scheduled} labels={labels} tools={null} onOpenTask={openTask} />
        </Sheet>
      )}
    </>
  );
};
