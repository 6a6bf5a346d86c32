export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value: Value): void {
      for (const listener of [...listeners]) listener(value);
    },
    getListenerCount: () => listeners.size,
  };
}
