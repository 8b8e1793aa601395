import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { useSeriesColor } from "./use-series-color";

interface LegendItemProps {
	label: string;
	colorIndex: number;
	value?: string;
}

export function LegendItem({ label, colorIndex, value }: LegendItemProps) {
	const getColor = useSeriesColor();
	return (
		<HStack gap={0.75}>
			<View
				style={[styles.swatch, { backgroundColor: getColor(colorIndex) }]}
			/>
			<Text
				variant="caption"
				tone="secondary"
				numberOfLines={1}
				style={styles.label}
			>
				{label}
			</Text>
			{value !== undefined && (
				<Text variant="captionLabel" isNumeric>
					{value}
				</Text>
			)}
		</HStack>
	);
}

export function Legend({ labels }: { labels: string[] }) {
	return (
		<HStack gap={2} justify="center" isWrapping style={styles.legend}>
			{labels.map((label, index) => (
				<LegendItem key={label} label={label} colorIndex={index} />
			))}
		</HStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	legend: { rowGap: theme.spacing(0.5), paddingTop: theme.spacing(1.5) },
	swatch: {
		width: theme.spacing(1),
		height: theme.spacing(1),
		borderRadius: theme.radius.pill,
	},
	label: { flexGrow: 1, flexShrink: 1 },
}));
