import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../../primitives/icon";
import { CollapseIcon, ExpandIcon } from "../../primitives/icons";
import { Pressable } from "../../primitives/pressable";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { OptionList } from "../controls/option-list";
import type { Option } from "../controls/option-row";
import { SegmentedControl } from "../controls/segmented-control";
import { Field, type FieldBinding, type FieldProps } from "./field";

interface SelectFieldProps<Values extends FieldValues, Output>
	extends FieldBinding<Values, string | number | undefined, Output>,
		FieldProps {
	options: readonly Option<string | number>[];
}

/** Expands in place, so it also works inside the bottom sheet. */
export function SelectField<Values extends FieldValues, Output>({
	control,
	name,
	options,
	...fieldProps
}: SelectFieldProps<Values, Output>) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name });
	const [isExpanded, setIsExpanded] = useState(false);
	const selectedOption = options.find((option) => option.value === field.value);
	const selectedLabel = selectedOption?.label ?? t("common.choose");
	const selectValue = (value: string | number) => {
		field.onChange(value);
		setIsExpanded(false);
	};
	return (
		<Field {...fieldProps} error={fieldState.error?.message}>
			<View style={styles.frame}>
				<Pressable
					aria-label={`${fieldProps.label}: ${selectedLabel}`}
					aria-expanded={isExpanded}
					onPress={() => setIsExpanded(!isExpanded)}
					style={styles.toggle}
				>
					<VStack isFlexible>
						<Text>{selectedLabel}</Text>
						{selectedOption?.description ? (
							<Text variant="caption" tone="secondary">
								{selectedOption.description}
							</Text>
						) : null}
					</VStack>
					<Icon
						glyph={isExpanded ? CollapseIcon : ExpandIcon}
						size={18}
						tone="secondary"
					/>
				</Pressable>
				{isExpanded && (
					<OptionList
						options={options}
						value={field.value}
						onChange={selectValue}
					/>
				)}
			</View>
		</Field>
	);
}

export function SegmentedField<Values extends FieldValues, Output>({
	control,
	name,
	options,
	...fieldProps
}: SelectFieldProps<Values, Output>) {
	const { field, fieldState } = useController({ control, name });
	return (
		<Field {...fieldProps} error={fieldState.error?.message}>
			<SegmentedControl
				options={options}
				value={field.value}
				onChange={field.onChange}
			/>
		</Field>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: {
		paddingHorizontal: theme.spacing(1.5),
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	},
	toggle: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1),
		minHeight: theme.layout.touchTarget,
		paddingVertical: theme.spacing(1),
	},
}));
