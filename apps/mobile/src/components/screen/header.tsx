import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useGoBackAction } from "../../actions/navigation";
import { BlurBackground } from "../../primitives/blur-background";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { ActionIconButton } from "../action-button";

export interface HeaderProps {
	title: string;
	subtitle?: string;
	/** Icon buttons at the trailing edge. */
	headerActions?: ReactNode;
	/** Shown inside the bar, below the title. */
	headerAccessory?: ReactNode;
	hasBackButton?: boolean;
}

export function Header({
	title,
	subtitle,
	headerActions,
	headerAccessory,
	hasBackButton = true,
}: HeaderProps) {
	const { top, left, right } = useSafeAreaInsets();
	const goBackAction = useGoBackAction();
	return (
		<View
			style={[
				styles.bar,
				{ paddingTop: top, paddingLeft: left, paddingRight: right },
			]}
		>
			<BlurBackground />
			<View style={styles.titleRow}>
				{hasBackButton && <ActionIconButton action={goBackAction} />}
				<View style={[styles.titles, !hasBackButton && styles.leadingTitles]}>
					<Text
						variant="screenTitle"
						role="heading"
						numberOfLines={1}
						maxFontSizeMultiplier={1.4}
					>
						{title}
					</Text>
					{subtitle ? (
						<Text
							variant="caption"
							tone="secondary"
							numberOfLines={1}
							maxFontSizeMultiplier={1.4}
						>
							{subtitle}
						</Text>
					) : null}
				</View>
				<HStack gap={0}>{headerActions}</HStack>
			</View>
			{headerAccessory}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: {
		overflow: "hidden",
		borderBottomLeftRadius: theme.radius.card,
		borderBottomRightRadius: theme.radius.card,
	},
	titleRow: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: theme.layout.headerHeight,
		paddingHorizontal: theme.spacing(1),
	},
	titles: { flex: 1, paddingVertical: theme.spacing(0.5) },
	leadingTitles: { paddingLeft: theme.spacing(1) },
}));
