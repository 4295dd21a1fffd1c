/** Delivers values to one listener. While there is none, it keeps the latest value for the next. */
export class BufferedEmitter<Value> {
  private listener: ((value: Value) => void) | undefined;
  private bufferedValues: Value[] = [];

  emitValue(value: Value): void {
    if (this.listener) {
      this.listener(value);
    } else {
      this.bufferedValues = [value];
    }
  }

  /** Returns a function that removes the listener. */
  readonly setListener = (listener: (value: Value) => void): (() => void) => {
    this.listener = listener;
    this.bufferedValues.splice(0).forEach(value => listener(value));
    return () => {
      this.listener = undefined;
    };
  };
}
