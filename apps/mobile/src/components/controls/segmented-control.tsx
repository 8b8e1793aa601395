import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "../../primitives/pressable";
import { Text } from "../../primitives/text";
import type { SelectionProps } from "./option-list";

/** Two to four short options side by side. */
export function SegmentedControl<Value extends string | number>({
	options,
	value,
	onChange,
}: SelectionProps<Value>) {
	return (
		<View role="radiogroup" style={styles.track}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Pressable
						key={option.value}
						role="radio"
						aria-checked={isSelected}
						onPress={() => onChange(option.value)}
						style={styles.touchTarget}
					>
						<View
							style={[styles.segment, isSelected && styles.selectedSegment]}
						>
							<Text
								variant="label"
								tone={isSelected ? "onAccent" : "text"}
								isCentered
							>
								{option.label}
							</Text>
						</View>
					</Pressable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: {
		flexDirection: "row",
		borderRadius: theme.radius.control + 2,
		backgroundColor: theme.colors.fill,
	},
	touchTarget: { flex: 1, minHeight: theme.layout.touchTarget, padding: 3 },
	segment: {
		flexGrow: 1,
		justifyContent: "center",
		paddingHorizontal: theme.spacing(0.5),
		borderRadius: theme.radius.control,
	},
	selectedSegment: { backgroundColor: theme.colors.accentFill },
}));
