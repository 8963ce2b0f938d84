export interface RadioGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}
