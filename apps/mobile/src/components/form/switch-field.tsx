import { type FieldValues, useController } from "react-hook-form";
import { SwitchRow, type SwitchRowProps } from "../controls/switch-row";
import type { FieldBinding } from "./field";

export function SwitchField<Values extends FieldValues, Output>({
	control,
	name,
	...rowProps
}: FieldBinding<Values, boolean, Output> &
	Omit<SwitchRowProps, "value" | "onChange">) {
	const { field } = useController({ control, name });
	return (
		<SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
	);
}
