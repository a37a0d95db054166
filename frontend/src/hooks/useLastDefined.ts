import { useState } from 'react';

/** Returns value, or its last defined state. A sheet uses it to keep its content while it slides away. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
