import { View } from "react-native";
import { Switch } from "react-native-paper";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "../../primitives/pressable";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

export interface SwitchRowProps {
	label: string;
	description?: string;
	value: boolean;
	isDisabled?: boolean;
	onChange(value: boolean): void;
}

/** The whole row is the touch target and the accessibility element. */
export function SwitchRow({
	label,
	description,
	value,
	isDisabled,
	onChange,
}: SwitchRowProps) {
	return (
		<Pressable
			role="switch"
			aria-label={label}
			accessibilityHint={description}
			aria-checked={value}
			disabled={isDisabled}
			onPress={() => onChange(!value)}
			style={styles.row}
		>
			<VStack isFlexible>
				<Text variant="rowTitle">{label}</Text>
				{description ? <Text tone="secondary">{description}</Text> : null}
			</VStack>
			<View aria-hidden style={styles.indicator}>
				<Switch value={value} />
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(2),
		minHeight: theme.spacing(7),
		paddingVertical: theme.spacing(1.5),
	},
	indicator: { pointerEvents: "none" },
}));
