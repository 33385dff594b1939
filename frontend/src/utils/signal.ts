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

/** A value that services own and screens watch through `useWatched`. */
export interface Watched<Value> {
  get: () => Value;
  set: (value: Value) => void;
  listen: Signal<Value>['listen'];
}

export function createWatched<Value>(initial: Value): Watched<Value> {
  const changed = createSignal<Value>();
  let current = initial;
  return {
    get: () => current,
    set: (value) => {
      if (Object.is(value, current)) return;
      current = value;
      changed.emit(value);
    },
    listen: changed.listen,
  };
}
