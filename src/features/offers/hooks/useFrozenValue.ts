import { useState } from 'react';

/** Follows `value`, except while `isFrozen`. The returned function catches up once, even while frozen. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean) {
  const [shownValue, setShownValue] = useState(value);
  if (!isFrozen && shownValue !== value) {
    setShownValue(value);
  }
  return [shownValue, () => setShownValue(value)] as const;
}
