import type { CardSize, Connection } from "@palmrack/models";
import { isSnapshotStale } from "@palmrack/state";
import { formatTimestamp } from "@palmrack/utils";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { ListSkeleton } from "../../../components/resource/list-skeleton";
import { useConnection, useIsOffline } from "../../../hooks/use-connections";
import { useCurrentTime } from "../../../hooks/use-current-time";
import { Button } from "../../../primitives/button";
import { Icon, type IconGlyph } from "../../../primitives/icon";
import { ClockIcon, OfflineIcon } from "../../../primitives/icons";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import type { ResourceState } from "../../../queries/use-resource";
import { describeError } from "../../../runtime/describe-error";

export interface GlobalCardProps {
	size: CardSize;
}

export interface CardProps extends GlobalCardProps {
	connection: Connection;
}

/** How many rows a list card shows. A small card shows a figure instead. */
export const cardRowCounts: Record<CardSize, number> = {
	small: 0,
	medium: 2,
	large: 5,
};

export function CardMessage({
	icon,
	message,
}: {
	icon: IconGlyph;
	message: string;
}) {
	return (
		<VStack gap={1} align="center" justify="center" style={styles.message}>
			<Icon glyph={icon} size={28} tone="secondary" />
			<Text tone="secondary" isCentered>
				{message}
			</Text>
		</VStack>
	);
}

/** A card's headline value above its label. */
export function CardFigure({ value, label }: { value: string; label: string }) {
	return (
		<VStack accessible>
			<Text
				variant="detailTitle"
				isNumeric
				numberOfLines={1}
				adjustsFontSizeToFit
			>
				{value}
			</Text>
			<Text variant="caption" tone="secondary" isNumeric>
				{label}
			</Text>
		</VStack>
	);
}

/** Shows a card's data, greyed with its time when it is over 30 minutes old, or its skeleton or error. */
export function CardResource<Data>({
	state,
	children,
}: {
	state: ResourceState<Data>;
	children(data: Data): ReactNode;
}) {
	const { t } = useTranslation();
	const connection = useConnection(state.connectionId);
	const isOffline = useIsOffline(state.connectionId);
	const isStale = isSnapshotStale(state.updatedAt, useCurrentTime());
	if (state.data === undefined) {
		return state.error ? (
			<>
				<CardMessage
					icon={OfflineIcon}
					message={describeError(state.error, connection?.authType)}
				/>
				<Button label={t("common.retry")} onPress={state.refresh} />
			</>
		) : (
			<ListSkeleton rowCount={1} />
		);
	}
	const time = formatTimestamp(state.updatedAt);
	const ageLabel = t(
		state.error ? "resource.refreshFailed" : "resource.updated",
		{ time },
	);
	return (
		<>
			<VStack
				testID="card-content"
				gap={1.5}
				justify="space-between"
				style={[styles.content, isStale && styles.stale]}
			>
				{children(state.data)}
			</VStack>
			{(isStale || isOffline || state.error) && (
				<HStack gap={0.5}>
					<Icon
						glyph={isOffline ? OfflineIcon : ClockIcon}
						size={14}
						tone="warning"
					/>
					<Text variant="caption" tone="warning" style={styles.age}>
						{isOffline ? t("resource.offline", { time }) : ageLabel}
					</Text>
				</HStack>
			)}
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	message: { flexGrow: 1, paddingVertical: theme.spacing(1.5) },
	content: { flexGrow: 1 },
	// iOS has no grayscale filter, so the opacity carries the state there.
	stale: { opacity: 0.55, filter: "grayscale(1)" },
	age: { flex: 1 },
}));
