import { z } from 'zod';

import { LIMITS } from './limits';
import { countCharacters, readWholeNumber, tidyName, tidyNotes } from './typedText';

const tooLong = (limit: number): string => `Use ${limit} characters or fewer`;

const nameRule = (limit: number) =>
  z
    .string()
    .transform(tidyName)
    .refine((name) => name !== '', 'Enter a name')
    .refine((name) => countCharacters(name) <= limit, tooLong(limit));

const minutesRule = ({ min, max }: { min: number; max: number }) => {
  const error = `Enter whole minutes from ${min} to ${max.toLocaleString('en-US')}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
};

const typed = (rule: ReturnType<typeof minutesRule>) => z.string().transform(readWholeNumber).pipe(rule);

export const eventNameRule = nameRule(LIMITS.eventName);
export const taskNameRule = nameRule(LIMITS.taskName);
export const vendorNameRule = nameRule(LIMITS.vendorName);

export const durationRule = minutesRule(LIMITS.durationMin);
export const typedDurationRule = typed(durationRule);
export const typedClashWindowRule = typed(minutesRule(LIMITS.clashWindowMin));

export const notesRule = z
  .string()
  .transform(tidyNotes)
  .refine((notes) => countCharacters(notes) <= LIMITS.notes, tooLong(LIMITS.notes))
  .transform((notes) => notes || null);
