import type { Unsubscribe } from '../../src/services/Unsubscribe';

export interface EventEmitter<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  emitEvent: (event: Event) => void;
}

export function createEventEmitter<Event>(): EventEmitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}
