import type { Connection } from "@palmrack/models";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "../../primitives/pressable";
import { Text } from "../../primitives/text";
import { useConnectionState } from "./connection-state";
import { ServiceGlyph } from "./service-glyph";

interface ServiceGridProps {
	connections: Connection[];
	onSelect(connection: Connection): void;
}

function ServiceCell({
	connection,
	onPress,
}: {
	connection: Connection;
	onPress(): void;
}) {
	const state = useConnectionState(connection);
	return (
		<Pressable
			aria-label={`${connection.name}, ${state.label}`}
			onPress={onPress}
			style={styles.cell}
		>
			<ServiceGlyph kind={connection.kind} size={52} />
			<Text variant="captionLabel" numberOfLines={1} style={styles.name}>
				{connection.name}
			</Text>
			<Text variant="caption" tone={state.tone} numberOfLines={1}>
				{state.label}
			</Text>
		</Pressable>
	);
}

export function ServiceGrid({ connections, onSelect }: ServiceGridProps) {
	return (
		<View style={styles.grid}>
			{connections.map((connection) => (
				<ServiceCell
					key={connection.id}
					connection={connection}
					onPress={() => onSelect(connection)}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	grid: { flexDirection: "row", flexWrap: "wrap", rowGap: theme.spacing(2) },
	cell: { width: "25%", alignItems: "center" },
	name: { maxWidth: "100%", marginTop: theme.spacing(1) },
}));
