import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Task } from '../../../entities/plan';
import type { ScheduledPlan } from '../../../entities/schedule';
import { refuseAnotherTask } from '../../../usecases/edits/edit';
import { draftOf, saveTask, type TaskDraft } from '../../../usecases/edits/saveTask';
import { useRuntime } from '../../contexts/runtime';
import { useHeld } from '../../hooks/useHeld';
import { useWrite } from '../../hooks/useWrite';
import type { PlanRoutes } from '../../navigation/routes';
import type { Write } from '../../stores/write';
import { emptyDraft, taskFormSchema, toTyped, type TaskControl } from './taskFormSchema';

type TaskForm = {
  control: TaskControl;
  scheduled: ScheduledPlan;
  /** The stored task that the form is editing, if any. */
  task: Task | undefined;
  /** Rises each time that the form is cleared for another task. */
  round: number;
  /** The task that "Save and add next" stored, until the plan changes again. */
  savedName: string | undefined;
  isDirty: boolean;
  unsaved: boolean;
  canSave: boolean;
  problem: string | null;
  save: (onStored: () => void) => void;
  saveAndAddNext: () => void;
};

export const useTaskForm = (latest: ScheduledPlan, params: PlanRoutes['TaskForm'], deleting: boolean): TaskForm => {
  const { planner } = useRuntime();
  const { run, busy, problem } = useWrite();
  const [taskId, setTaskId] = useState(params.draft?.id ?? params.taskId);
  const [round, setRound] = useState(0);
  const [movedOn, setMovedOn] = useState(false);
  const [saved, setSaved] = useState<{ name: string; after: ScheduledPlan } | null>(null);

  // The store shows a change before it is written, but the form must not meet its own task as another one.
  const scheduled = useHeld(latest, deleting || (busy && !movedOn));
  const { plan } = scheduled;
  const task = plan.tasks.find(({ id }) => id === taskId);

  const [defaultValues] = useState(() => toTyped(params.draft ?? (task ? draftOf(plan, task) : emptyDraft(null))));
  const resolver = useMemo(() => zodResolver(taskFormSchema(plan.vendors)), [plan.vendors]);
  const { control, formState, handleSubmit, getValues, reset, resetField } = useForm({
    resolver,
    mode: 'all',
    defaultValues,
  });
  const { isValid, isDirty } = formState;
  const full = task ? null : refuseAnotherTask(plan);

  // Undo can take back the vendor that the form kept.
  useEffect(() => {
    const vendorId = getValues('vendorId');
    if (vendorId && !plan.vendors.some(({ id }) => id === vendorId)) resetField('vendorId', { defaultValue: null });
  }, [plan.vendors, getValues, resetField]);

  const write = (draft: TaskDraft): Write => planner.getState().change(params.eventId, saveTask(draft));

  /** Clears the form at once, so that the next name's first letters are kept, and fills it again if the write fails. */
  const writeAndMoveOn = async (draft: TaskDraft): Write => {
    const typed = getValues();
    const writing = write(draft);
    const after = planner.getState().plans.get(params.eventId)!;
    const { tasks } = after.plan;

    reset(toTyped(emptyDraft((tasks.find(({ id }) => id === draft.id) ?? tasks.at(-1))?.vendorId ?? null)));
    setTaskId(undefined);
    setRound(round + 1);
    setMovedOn(true);

    const failure = await writing;
    if (failure) {
      reset(typed, { keepDefaultValues: true });
      setTaskId(taskId);
    } else {
      setSaved({ name: draft.name, after });
    }
    return failure;
  };

  const writeAndStay = (draft: TaskDraft): Write => {
    setMovedOn(false);
    return write(draft);
  };

  return {
    control,
    scheduled,
    task,
    round,
    savedName: saved?.after === scheduled ? saved.name : undefined,
    isDirty,
    unsaved: isDirty || busy,
    canSave: isValid && !full && !(busy && movedOn),
    problem: full?.refusal ?? problem,
    save: (onStored) => handleSubmit((draft) => run(() => writeAndStay(draft), onStored))(),
    saveAndAddNext: handleSubmit((draft) => run(() => writeAndMoveOn(draft))),
  };
};
