import { useMemo, useRef, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ChangeBar } from '../../components/ChangeBar';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { withPlan } from '../../navigation/withPlan';
import { DeleteTaskConfirmation } from './DeleteTaskConfirmation';
import { LinkList } from './LinkList';
import { Preview } from './Preview';
import { SavedNote } from './SavedNote';
import { TaskFields } from './TaskFields';
import { useTaskForm } from './useTaskForm';

export const TaskFormScreen = withPlan<'TaskForm'>(({ navigation, route: { params }, scheduled: latest }) => {
  const [deleting, setDeleting] = useState(false);
  const finished = useRef(false);
  const { control, scheduled, task, round, ...form } = useTaskForm(latest, params, deleting);
  const offered = params.draft !== undefined;

  const close = () => {
    finished.current = true;
    navigation.pop();
  };

  const fields = useMemo(
    () => (
      <LinkList
        control={control}
        scheduled={scheduled}
        taskId={task?.id ?? null}
        opensOn={offered ? 'before' : 'after'}
        round={round}
      >
        <TaskFields control={control} vendors={scheduled.plan.vendors} focusName={!task && !offered} round={round} />
      </LinkList>
    ),
    [control, scheduled, task, offered, round],
  );

  return (
    <Screen
      title={task ? 'Edit task' : 'New task'}
      onBack={navigation.goBack}
      actions={
        task ? (
          <IconButton icon="delete" tone="danger" label="Delete task" onPress={() => setDeleting(true)} />
        ) : (
          <SavedNote name={form.savedName} />
        )
      }
    >
      {fields}
      <Footer>
        {/* What the last task moved stays in view until the next one is begun. */}
        {round > 0 && !form.isDirty ? (
          <ChangeBar scheduled={scheduled} />
        ) : (
          <Preview control={control} scheduled={scheduled} />
        )}
        <Problem text={form.problem} />
        <ButtonRow>
          <Button kind="soft" disabled={!form.canSave} onPress={form.saveAndAddNext}>
            Save and add next
          </Button>
          <Button disabled={!form.canSave} onPress={() => form.save(close)}>
            Save
          </Button>
        </ButtonRow>
      </Footer>
      {task && deleting && (
        <DeleteTaskConfirmation plan={scheduled.plan} task={task} onClose={() => setDeleting(false)} onDone={close} />
      )}
      <LeaveGuard changed={form.unsaved} finished={finished} />
    </Screen>
  );
});
