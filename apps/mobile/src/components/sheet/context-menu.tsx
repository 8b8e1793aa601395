import { compact } from "es-toolkit";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action, ActionList } from "../../actions/action";
import { useSheet } from "../../hooks/use-sheet";
import { Icon } from "../../primitives/icon";
import { Pressable } from "../../primitives/pressable";
import { Text } from "../../primitives/text";
import { Row, type RowProps } from "../row";
import { DividedList } from "../section";

function MenuItem({ action }: { action: Action }) {
	const { closeSheet } = useSheet();
	const tone = action.isDestructive ? "error" : "text";
	const handlePress = () => {
		closeSheet();
		action.run();
	};
	return (
		<Pressable
			role="menuitem"
			disabled={action.isDisabled || action.isPending}
			onPress={handlePress}
			style={styles.item}
		>
			<Icon glyph={action.icon} tone={tone} />
			<Text variant="label" tone={tone} style={styles.label}>
				{action.label}
			</Text>
		</Pressable>
	);
}

/** Sheet content with the item on top and its grouped actions below. */
export function ContextMenu({
	groups,
	...rowProps
}: Pick<RowProps, "title" | "subtitle" | "leading"> & {
	groups: ActionList[];
}) {
	const visibleGroups = groups
		.map((group) => compact(group))
		.filter((actions) => actions.length > 0);
	return (
		<DividedList>
			<Row {...rowProps} />
			{visibleGroups.map((actions) => (
				<View key={actions[0]?.label} style={styles.group}>
					{actions.map((action) => (
						<MenuItem key={action.label} action={action} />
					))}
				</View>
			))}
		</DividedList>
	);
}

const styles = StyleSheet.create((theme) => ({
	group: { paddingVertical: theme.spacing(0.5) },
	item: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(2),
		minHeight: theme.spacing(6),
		paddingHorizontal: theme.spacing(1),
	},
	label: { flex: 1 },
}));
