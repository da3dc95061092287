import { z } from 'zod';

import { eventNameRule, notesRule, typedClashWindowRule } from '../../../entities/rules';
import { targetStartFault } from '../../../usecases/time/targetStart';

export const eventFormSchema = z.object({
  name: eventNameRule,
  targetStart: z.object({ wallTime: z.string(), timeZone: z.string() }).superRefine((target, context) => {
    const message = targetStartFault(target);
    if (message) context.addIssue({ code: 'custom', message });
  }),
  clashWindowMin: typedClashWindowRule,
  notes: notesRule,
});

export type TypedEvent = z.input<typeof eventFormSchema>;
