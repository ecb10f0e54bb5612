import type { ComponentProps } from "react";

interface CheckboxFieldProps extends Pick<ComponentProps<"input">, "checked"> {
  label: string;
  onToggle(isChecked: boolean): void;
}

export function CheckboxField({
  label,
  checked,
  onToggle,
}: CheckboxFieldProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={checked}
        onChange={(event) => onToggle(event.target.checked)}
      />
    </label>
  );
}

interface SelectFieldProps<Value> {
  label: string;
  /** The first one is selected initially. */
  values: readonly Value[];
  onSelect(value: Value): void;
}

export function SelectField<Value extends string | null>({
  label,
  values,
  onSelect,
}: SelectFieldProps<Value>) {
  return (
    <label>
      {label}
      <select
        onChange={(event) =>
          onSelect(values[event.target.selectedIndex] as Value)
        }
      >
        {values.map((value) => (
          <option key={value ?? "none"}>{value ?? "none"}</option>
        ))}
      </select>
    </label>
  );
}
