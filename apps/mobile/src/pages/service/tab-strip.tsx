import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { TabBarProps } from "../../components/screen/tab-bar";
import { TabButton } from "../../components/screen/tab-button";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { spacing } from "../../theme/tokens";

/** A service's tabs under the header, in the classic layout. */
export function TabStrip({ items, selectedId, onSelect }: TabBarProps) {
	return (
		<ScrollView
			horizontal
			role="tablist"
			showsHorizontalScrollIndicator={false}
			contentContainerStyle={{
				gap: spacing(2.5),
				paddingHorizontal: spacing(2),
			}}
		>
			{items.map(({ id, label, badge }) => (
				<TabButton
					key={id}
					aria-label={label}
					aria-selected={id === selectedId}
					onPress={() => onSelect(id)}
					style={[styles.tab, id === selectedId && styles.selectedTab]}
				>
					<Text
						variant="label"
						tone={id === selectedId ? "accent" : "secondary"}
					>
						{label}
					</Text>
					{badge && <VStack>{badge}</VStack>}
				</TabButton>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	tab: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing(0.5),
		minWidth: theme.layout.touchTarget,
		minHeight: theme.layout.touchTarget,
		borderBottomWidth: 3,
		borderColor: "transparent",
	},
	selectedTab: { borderColor: theme.colors.accentFill },
}));
