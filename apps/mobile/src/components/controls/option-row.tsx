import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../../primitives/icon";
import { CheckedIcon, SuccessIcon } from "../../primitives/icons";
import { Pressable } from "../../primitives/pressable";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

export interface Option<Value> {
	value: Value;
	label: string;
	description?: string;
}

interface OptionRowProps extends Omit<Option<unknown>, "value"> {
	type: "radio" | "checkbox";
	isSelected: boolean;
	onPress(): void;
}

export function OptionRow({
	type,
	label,
	description,
	isSelected,
	onPress,
}: OptionRowProps) {
	const isRadio = type === "radio";
	return (
		<Pressable
			role={type}
			aria-label={label}
			accessibilityHint={description}
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.row}
		>
			{isSelected ? (
				<Icon
					glyph={isRadio ? SuccessIcon : CheckedIcon}
					size={24}
					tone="accent"
					isBold
				/>
			) : (
				<View style={styles.emptyMark(isRadio)} />
			)}
			<VStack isFlexible>
				<Text variant="label">{label}</Text>
				{description ? (
					<Text variant="caption" tone="secondary">
						{description}
					</Text>
				) : null}
			</VStack>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1.5),
		minHeight: theme.layout.touchTarget,
		paddingVertical: theme.spacing(0.5),
	},
	emptyMark: (isRadio: boolean) => ({
		width: 20,
		height: 20,
		margin: 2,
		borderWidth: 1.5,
		borderRadius: isRadio ? 10 : 6,
		borderColor: theme.colors.secondary,
	}),
}));
