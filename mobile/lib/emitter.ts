export type Unsubscribe = () => void;

export interface Emitter<Arguments extends unknown[]> {
  subscribe(listener: (...args: Arguments) => void): Unsubscribe;
  emit(...args: Arguments): void;
}

export function createEmitter<Arguments extends unknown[] = []>(): Emitter<Arguments> {
  const listeners = new Set<(...args: Arguments) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(...args) {
      for (const listener of listeners) listener(...args);
    },
  };
}
