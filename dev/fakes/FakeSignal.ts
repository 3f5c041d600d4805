/** A value that tests and the dev panel set, and that the app subscribes to. */
export class FakeSignal<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  setValue = (value: Value): void => {
    this.value = value;
    this.listeners.forEach(listener => listener(value));
  };

  /** Reports the current value at once, as NetInfo does. */
  subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    listener(this.value);
    return () => this.listeners.delete(listener);
  };
}
