import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** The value as it stood when it last stopped changing, so that typing does not ask the server at each key. */
export function useSettled<Value>(value: Value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
