import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { refuseAnotherTask } from '../../../usecases/edits/edit';
import { draftOf, saveTask } from '../../../usecases/edits/saveTask';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../contexts/runtime';
import { useHeld } from '../../hooks/useHeld';
import { useWrite } from '../../hooks/useWrite';
import { withPlan } from '../../navigation/withPlan';
import { DeleteTaskConfirmation } from './DeleteTaskConfirmation';
import { LinkList } from './LinkList';
import { Preview } from './Preview';
import { SavedNote } from './SavedNote';
import { TaskFields } from './TaskFields';
import { emptyDraft, taskFormSchema, toTyped } from './taskFormSchema';

export const TaskFormScreen = withPlan<'TaskForm'>(({ navigation, route, scheduled: latest }) => {
  const { eventId, taskId, draft: offered } = route.params;
  const { planner } = useRuntime();
  const { run, busy, problem } = useWrite();
  const [deleting, setDeleting] = useState(false);
  const [savedNames, setSavedNames] = useState<string[]>([]);
  const finished = useRef(false);

  // The store shows a change before it is written, but the form must not meet its own task as another one.
  const scheduled = useHeld(latest, busy || deleting);
  const { plan } = scheduled;
  const task = savedNames.length === 0 ? plan.tasks.find(({ id }) => id === (offered?.id ?? taskId)) : undefined;

  const [defaultValues] = useState(() => toTyped(offered ?? (task ? draftOf(plan, task) : emptyDraft(null))));
  const resolver = useMemo(() => zodResolver(taskFormSchema(plan.vendors)), [plan.vendors]);
  const { control, formState, handleSubmit, reset } = useForm({ resolver, mode: 'all', defaultValues });
  const { isValid, isDirty } = formState;
  const full = task ? null : refuseAnotherTask(plan);

  const close = () => {
    finished.current = true;
    navigation.pop();
  };

  const startNext = () => {
    const { tasks } = planner.getState().plans.get(eventId)!.plan;
    const saved = tasks.find(({ id }) => id === task?.id) ?? tasks.at(-1)!;
    reset(toTyped(emptyDraft(saved.vendorId)));
    setSavedNames([...savedNames, saved.name]);
  };

  const saveThen = (onStored: () => void) =>
    handleSubmit((draft) => run(() => planner.getState().change(eventId, saveTask(draft)), onStored));

  const round = savedNames.length;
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
          <SavedNote name={savedNames.at(-1)} />
        )
      }
    >
      {fields}
      <Footer>
        <Preview control={control} scheduled={scheduled} />
        <Problem text={full?.refusal ?? problem} />
        <ButtonRow>
          <Button kind="soft" disabled={!isValid || !!full} onPress={saveThen(startNext)}>
            Save and add next
          </Button>
          <Button disabled={!isValid || !!full} onPress={saveThen(close)}>
            Save
          </Button>
        </ButtonRow>
      </Footer>
      {task && deleting && (
        <DeleteTaskConfirmation plan={plan} task={task} onClose={() => setDeleting(false)} onDone={close} />
      )}
      <LeaveGuard changed={isDirty} finished={finished} />
    </Screen>
  );
});
