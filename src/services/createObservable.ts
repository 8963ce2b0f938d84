export interface ReadonlyObservable<Value> {
  getValue: () => Value;
  /** Calls `listener` with the current value and after each change. */
  subscribe: (listener: (value: Value) => void) => void;
}

interface Observable<Value> extends ReadonlyObservable<Value> {
  setValue: (value: Value) => void;
}

/** Services and the store live as long as the process, so a subscription is never cancelled. */
export function createObservable<Value>(initialValue: Value): Observable<Value> {
  let currentValue = initialValue;
  const listeners: ((value: Value) => void)[] = [];
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.push(listener);
      listener(currentValue);
    },
  };
}
