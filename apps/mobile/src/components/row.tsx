import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../primitives/icon";
import { IconButton } from "../primitives/icon-button";
import { ChevronIcon, MenuIcon } from "../primitives/icons";
import { Pressable } from "../primitives/pressable";
import { Skeleton } from "../primitives/skeleton";
import { VStack } from "../primitives/stack";
import { Text } from "../primitives/text";
import { ArtworkFrame, type ArtworkShape } from "./artwork";

export const ROW_ARTWORK_WIDTH = 48;

export interface RowProps {
	title: string;
	titleLineCount?: number;
	subtitle?: string;
	/** An `Artwork`, `IconTile` or `ServiceGlyph`. */
	leading?: ReactNode;
	/** Outside the pressable area, so it can hold buttons. */
	trailing?: ReactNode;
	/** Below the subtitle: a progress bar or badges, never buttons. */
	children?: ReactNode;
	hasChevron?: boolean;
	onPress?(): void;
	/** Called by a long press and by the menu button that it adds. */
	onOpenMenu?(): void;
}

export function Row({
	title,
	titleLineCount = 2,
	subtitle,
	leading,
	trailing,
	children,
	hasChevron,
	onPress,
	onOpenMenu,
}: RowProps) {
	const { t } = useTranslation();
	const content = (
		<>
			{leading}
			<VStack isFlexible gap={0.5}>
				<Text variant="rowTitle" numberOfLines={titleLineCount}>
					{title}
				</Text>
				{subtitle ? (
					<Text tone="secondary" numberOfLines={2} isNumeric>
						{subtitle}
					</Text>
				) : null}
				{children}
			</VStack>
			{hasChevron && <Icon glyph={ChevronIcon} size={18} tone="secondary" />}
		</>
	);
	return (
		<View style={styles.row}>
			{onPress || onOpenMenu ? (
				<Pressable
					onPress={onPress ?? onOpenMenu}
					onLongPress={onOpenMenu}
					style={styles.content}
				>
					{content}
				</Pressable>
			) : (
				<View style={styles.content}>{content}</View>
			)}
			{trailing}
			{onOpenMenu && (
				<IconButton
					icon={MenuIcon}
					tone="secondary"
					label={t("common.moreFor", { title })}
					onPress={onOpenMenu}
				/>
			)}
		</View>
	);
}

export function RowSkeleton({ shape }: { shape?: ArtworkShape }) {
	return (
		<View style={styles.row}>
			<View style={styles.content}>
				{shape && <ArtworkFrame shape={shape} width={ROW_ARTWORK_WIDTH} />}
				<VStack isFlexible gap={0.5}>
					<Skeleton width="65%" height={16} />
					<Skeleton width="40%" />
				</VStack>
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "center", gap: theme.spacing(0.5) },
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1.5),
		minHeight: theme.layout.touchTarget,
		paddingVertical: theme.spacing(1.5),
	},
}));
