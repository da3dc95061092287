import { useState } from 'react';

/** Follows `value`, except that while `hold` is true it stays as it was just before. */
export const useHeld = <Value>(value: Value, hold: boolean): Value => {
  const [held, setHeld] = useState(value);
  if (!hold && held !== value) setHeld(value);
  return hold ? held : value;
};
