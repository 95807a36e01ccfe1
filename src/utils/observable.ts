import type { Unsubscribe } from '../types/device';

/** A value with change listeners, in the shape that `useSyncExternalStore` takes. */
export class Observable<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  addListener = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    if (value === this.value) return;
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }
}
