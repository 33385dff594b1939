export type Unsubscribe = () => void;

export interface Signal<Value> {
  emit: (value: Value) => void;
  listen: (listener: (value: Value) => void) => Unsubscribe;
}

export function createSignal<Value = void>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    listen: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
