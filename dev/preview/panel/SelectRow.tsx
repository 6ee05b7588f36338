interface SelectRowProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>) {
  return (
    <label className="row">
      {label}
      <select
        value={value}
        onChange={(event) =>
          onChange(options[event.target.selectedIndex] ?? value)
        }
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
