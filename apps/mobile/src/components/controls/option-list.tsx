import { View } from "react-native";
import { useSheet } from "../../hooks/use-sheet";
import { Sheet } from "../sheet/sheet";
import { type Option, OptionRow } from "./option-row";

export interface SelectionProps<Value> {
	options: readonly Option<Value>[];
	value: Value | undefined;
	onChange(value: NoInfer<Value>): void;
}

/** A radio group. */
export function OptionList<Value extends string | number>({
	options,
	value,
	onChange,
}: SelectionProps<Value>) {
	return (
		<View role="radiogroup">
			{options.map((option) => (
				<OptionRow
					key={option.value}
					{...option}
					type="radio"
					isSelected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</View>
	);
}

/** Sheet content that closes when an option is chosen. */
export function OptionSheet<Value extends string | number>({
	title,
	onChange,
	...props
}: SelectionProps<Value> & { title: string }) {
	const { closeSheet } = useSheet();
	const handleChange = (value: Value) => {
		closeSheet();
		onChange(value);
	};
	return (
		<Sheet title={title}>
			<OptionList {...props} onChange={handleChange} />
		</Sheet>
	);
}
