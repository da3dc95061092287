import type { Refusal } from '../../usecases/edits/edit';

/** Null once the change is stored, or else what to tell the planner. It never rejects. */
export type Write = Promise<Refusal | null>;

export const SAVE_FAILED: Refusal = { refusal: "Couldn't save, try again" };

export const attemptWrite = async (write: () => Promise<void>): Write => {
  try {
    await write();
    return null;
  } catch {
    return SAVE_FAILED;
  }
};
