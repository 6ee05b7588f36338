export type Unsubscribe = () => void;

export type Subscribe<Value = void> = (
  listener: (value: Value) => void
) => Unsubscribe;
