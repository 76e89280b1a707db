export type Listener<T> = (value: T) => void;
export type Unsubscribe = () => void;

export class Emitter<T> {
  private listeners: readonly Listener<T>[] = [];

  subscribe(listener: Listener<T>): Unsubscribe {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter(other => other !== listener);
    };
  }

  emit(value: T): void {
    this.listeners.forEach(listener => listener(value));
  }

  hasListeners(): boolean {
    return this.listeners.length > 0;
  }

  removeAllListeners(): void {
    this.listeners = [];
  }
}
