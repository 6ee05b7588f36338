export interface Option<Value> {
  value: Value;
  label: string;
}

/** Holds the props of a control that selects one of several options. */
export interface OptionGroupProps<Value, Item = Option<Value>> {
  /** Names the group for screen readers. `Field` adds a visible label. */
  label: string;
  options: readonly Item[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
