import { useField } from "../../contexts/form-context";
import { RowsCard } from "../Card";
import { RadioRow } from "../Row";
import { FieldFrame } from "./FieldFrame";

type ChoiceFieldProps = {
  label: string;
  options: { value: string; title: string; detail?: string }[];
};

export function ChoiceField({ label, options }: ChoiceFieldProps) {
  const { value: chosen, error, change } = useField<string>();
  return (
    <FieldFrame label={label} error={error}>
      <RowsCard role="radiogroup" aria-label={label}>
        {options.map(({ value, ...words }) => (
          <RadioRow
            key={value}
            {...words}
            selected={value === chosen}
            onPress={() => change(value)}
          />
        ))}
      </RowsCard>
    </FieldFrame>
  );
}
