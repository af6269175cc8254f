import { useState } from 'react';

/** The value or, while it is null, the last one that was not. */
export function useLastPresent<Value extends object>(value: Value | null) {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  return value ?? last;
}
