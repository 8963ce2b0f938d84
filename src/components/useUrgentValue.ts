import { startTransition, useOptimistic } from 'react';

/**
 * For a control whose `onChange` renders a whole list. The control shows the new value at once, and
 * the list follows in a background render, which the next input interrupts.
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
