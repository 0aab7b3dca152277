/** A set of listeners. With `shouldBuffer`, values emitted before the first listener go to that listener. */
export function createListenerSet<Value = void>({ shouldBuffer = false } = {}) {
  const listeners = new Set<(value: Value) => void>();
  const bufferedValues: Value[] = [];
  return {
    addListener(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      bufferedValues.splice(0).forEach(value => listener(value));
      return () => listeners.delete(listener);
    },
    emitValue(value: Value): void {
      if (shouldBuffer && listeners.size === 0) bufferedValues.push(value);
      listeners.forEach(listener => listener(value));
    },
  };
}
