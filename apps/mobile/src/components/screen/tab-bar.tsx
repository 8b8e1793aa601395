import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconGlyph } from "../../primitives/icon";
import { Text } from "../../primitives/text";
import { BottomBar } from "./bottom-bar";
import { TabButton } from "./tab-button";

export interface TabBarItem {
	id: string;
	label: string;
	icon: IconGlyph;
	badge?: ReactNode;
}

export interface TabBarProps {
	items: TabBarItem[];
	selectedId: string;
	onSelect(id: string): void;
}

export function TabBar({ items, selectedId, onSelect }: TabBarProps) {
	return (
		<BottomBar>
			<View role="tablist" style={styles.tabs}>
				{items.map(({ id, label, icon, badge }) => {
					const isSelected = id === selectedId;
					const tone = isSelected ? "accent" : "secondary";
					return (
						<TabButton
							key={id}
							aria-label={label}
							aria-selected={isSelected}
							onPress={() => onSelect(id)}
							style={styles.tab}
						>
							<Icon glyph={icon} size={24} tone={tone} isBold={isSelected} />
							<Text
								variant="captionLabel"
								tone={tone}
								numberOfLines={1}
								maxFontSizeMultiplier={1.2}
							>
								{label}
							</Text>
							<View style={styles.badge}>{badge}</View>
						</TabButton>
					);
				})}
			</View>
		</BottomBar>
	);
}

const styles = StyleSheet.create((theme) => ({
	tabs: { flexDirection: "row" },
	tab: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing(0.5),
		minHeight: theme.layout.tabBarHeight,
	},
	badge: {
		position: "absolute",
		top: theme.spacing(0.5),
		left: "50%",
		marginLeft: theme.spacing(0.5),
	},
}));
