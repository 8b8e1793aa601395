import { xor } from "es-toolkit";
import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";
import { type Option, OptionRow } from "../controls/option-row";
import { Field, type FieldBinding, type FieldProps } from "./field";

interface CheckboxListFieldProps<Values extends FieldValues, Output>
	extends FieldBinding<Values, (string | number)[], Output>,
		FieldProps {
	options: readonly Option<string | number>[];
}

/** The field's value is the array of the checked options' values. */
export function CheckboxListField<Values extends FieldValues, Output>({
	control,
	name,
	options,
	...fieldProps
}: CheckboxListFieldProps<Values, Output>) {
	const { field, fieldState } = useController({ control, name });
	const checkedValues: (string | number)[] = field.value;
	return (
		<Field {...fieldProps} error={fieldState.error?.message}>
			<View>
				{options.map((option) => (
					<OptionRow
						key={option.value}
						{...option}
						type="checkbox"
						isSelected={checkedValues.includes(option.value)}
						onPress={() => field.onChange(xor(checkedValues, [option.value]))}
					/>
				))}
			</View>
		</Field>
	);
}
