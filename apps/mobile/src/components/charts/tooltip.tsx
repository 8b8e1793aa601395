import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "../../primitives/text";
import { LegendItem } from "./legend";

/** The formatted values of every series at one position. */
export interface ChartReading {
	title: string;
	entries: { label: string; value: string }[];
}

export function describeReading({ title, entries }: ChartReading): string {
	return [
		title,
		...entries.map(({ label, value }) => `${label} ${value}`),
	].join(", ");
}

export function Tooltip({
	reading,
	side,
}: {
	reading: ChartReading;
	side: "left" | "right";
}) {
	return (
		<View style={[styles.tooltip, { [side]: 0 }]}>
			<Text variant="captionLabel">{reading.title}</Text>
			{reading.entries.map((entry, index) => (
				<LegendItem key={entry.label} colorIndex={index} {...entry} />
			))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	tooltip: {
		position: "absolute",
		top: 0,
		gap: theme.spacing(0.5),
		padding: theme.spacing(1),
		borderWidth: 1,
		borderColor: theme.colors.divider,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.raisedSurface,
	},
}));
