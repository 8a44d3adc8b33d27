/** Ends a subscription. Calling it again has no effect. */
export type Unsubscribe = () => void;

export interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
  getListenerCount(): number;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    getListenerCount: () => listeners.size,
  };
}

/** Returns an emitter that keeps the last value emitted with no listener, for the next subscriber. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const emitter = createEmitter<Value>();
  let bufferedValues: Value[] = [];
  return {
    emit(value) {
      bufferedValues = emitter.getListenerCount() === 0 ? [value] : [];
      emitter.emit(value);
    },
    subscribe(listener) {
      bufferedValues.splice(0).forEach(value => listener(value));
      return emitter.subscribe(listener);
    },
    getListenerCount: emitter.getListenerCount,
  };
}
