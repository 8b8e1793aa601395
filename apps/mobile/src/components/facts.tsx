import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "../primitives/text";
import type { Tone } from "../theme/colors";
import { RowGroup } from "./section";

interface Fact {
	label: string;
	/** A fact without a value is omitted. */
	value: string | false | undefined;
	tone?: Tone;
}

/** A card of label and value pairs. */
export function FactList({ facts }: { facts: Fact[] }) {
	return (
		<RowGroup>
			{facts
				.filter(({ value }) => value)
				.map(({ label, value, tone }) => (
					<View key={label} style={styles.fact}>
						<Text tone="secondary" style={styles.label}>
							{label}
						</Text>
						<Text
							variant="label"
							tone={tone}
							isNumeric
							selectable
							style={styles.value}
						>
							{value}
						</Text>
					</View>
				))}
		</RowGroup>
	);
}

/** Headline figures side by side, each above its label. */
export function FigureRow({ figures }: { figures: Fact[] }) {
	return (
		<View style={styles.figures}>
			{figures
				.filter(({ value }) => value)
				.map(({ label, value, tone }) => (
					<View key={label} accessible style={styles.figure}>
						<Text variant="screenTitle" tone={tone} isNumeric>
							{value}
						</Text>
						<Text variant="caption" tone="secondary">
							{label}
						</Text>
					</View>
				))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	fact: {
		flexDirection: "row",
		gap: theme.spacing(2),
		paddingVertical: theme.spacing(1.5),
	},
	label: { maxWidth: "50%" },
	value: { flex: 1, textAlign: "right" },
	figures: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing(2) },
	figure: { flexGrow: 1 },
}));
