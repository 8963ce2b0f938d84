import { startTransition, useOptimistic } from 'react';

/**
 * For a control whose `onChange` renders a whole list. The control shows the new value at once, and
 * the list follows in a later render, which skips the values that were replaced meanwhile.
 */
export function useUrgentValue<Value>(value: Value, onChange: (value: Value) => void) {
  const [urgentValue, setUrgentValue] = useOptimistic(value);

  function changeValue(nextValue: Value) {
    startTransition(() => {
      setUrgentValue(nextValue);
      onChange(nextValue);
    });
  }

  return [urgentValue, changeValue] as const;
}
