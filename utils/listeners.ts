import type { Cancel } from '@/types/common';

export interface Listeners<T> {
  add(listener: (value: T) => void): Cancel;
  emit(value: T): void;
}

export function createListeners<T = void>(): Listeners<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      listeners.forEach((listener) => listener(value));
    },
  };
}
