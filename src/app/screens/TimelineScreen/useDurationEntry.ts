import { useCallback, useEffect, useId, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Task } from '../../../entities/plan';
import { typedDurationRule } from '../../../entities/rules';
import { readWholeNumber } from '../../../entities/typedText';
import { changeDuration } from '../../../usecases/edits/changeDuration';
import { usePlanner } from '../../contexts/runtime';

/** Text in the field that is not stored yet. */
type Draft = { task: Task; text: string; error?: string; saving?: Promise<boolean> };

export type DurationEntry = {
  text: string;
  error: string | undefined;
  /** Why the last write failed. */
  problem: string | null;
  unsaved: boolean;
  type: (text: string) => void;
  step: (byMin: number) => void;
  /** Stores what was typed, and resolves to whether nothing is left unsaved. */
  settle: () => Promise<boolean>;
  /** Goes on once what was typed is stored. If it can't be, `question` asks whether to discard it. */
  leave: (goOn: () => void) => void;
  question: { onDiscard: () => void; onClose: () => void } | null;
};

/** The selected task's duration field. A step counts at once, and typed text when it is settled. */
export const useDurationEntry = (task: Task | undefined): DurationEntry => {
  const change = usePlanner((planner) => planner.change);
  const [shown, setShown] = useState<Draft | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [question, setQuestion] = useState<DurationEntry['question']>(null);

  // One tap can submit the field, blur it and press a button, all before the next render.
  const latest = useRef<Draft | null>(null);
  const keep = useCallback((draft: Draft | null) => {
    latest.current = draft;
    setShown(draft);
  }, []);

  // The question takes the focus from the field, which must not store the very text that it offers to discard.
  const asking = useRef(false);
  const ask = useCallback((next: DurationEntry['question']) => {
    asking.current = next !== null;
    setQuestion(next);
  }, []);

  // Steps count as one change only until the task is left: its times may have been passed on since.
  const visit = useId();
  const departures = useRef(0);

  const write = useCallback(
    async ({ id, eventId }: Task, next: (durationMin: number) => number) => {
      const failure = await change(eventId, changeDuration(id, next), { runKey: `${visit} ${departures.current}` });
      setProblem(failure?.refusal ?? null);
      return !failure;
    },
    [change, visit],
  );

  const settle = useCallback(async () => {
    const draft = latest.current;
    if (!draft) return true;
    if (draft.saving) return draft.saving;
    if (asking.current) return false;

    const typed = typedDurationRule.safeParse(draft.text);
    if (!typed.success) {
      keep({ ...draft, error: typed.error.issues[0]?.message });
      return false;
    }

    const saving: Promise<boolean> = write(draft.task, () => typed.data).then((stored) => {
      if (latest.current?.saving === saving) keep(stored ? null : draft);
      return latest.current === null;
    });
    keep({ ...draft, saving });
    return saving;
  }, [keep, write]);

  // Android's back button hides the keyboard and leaves the field focused.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', settle);
    return () => subscription.remove();
  }, [settle]);

  const leave = useCallback(
    async (goOn: () => void) => {
      const finish = () => {
        departures.current++;
        keep(null);
        setProblem(null);
        goOn();
      };
      if (!latest.current || (await settle())) finish();
      else ask({ onDiscard: finish, onClose: () => ask(null) });
    },
    [keep, settle, ask],
  );

  const type = (text: string) => task && keep({ task, text });

  const step = (byMin: number) => {
    if (latest.current) {
      type(String(readWholeNumber(latest.current.text) + byMin));
      settle();
    } else if (task) {
      write(task, (durationMin) => durationMin + byMin);
    }
  };

  const text = shown?.text ?? String(task?.durationMin ?? '');
  return { text, error: shown?.error, problem, unsaved: shown !== null, type, step, settle, leave, question };
};
