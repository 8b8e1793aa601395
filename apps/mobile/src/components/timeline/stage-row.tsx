import type { TimelineStage } from "@palmrack/models";
import { joinFacts } from "@palmrack/utils";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRelativeTime } from "../../hooks/use-relative-time";
import { Icon } from "../../primitives/icon";
import { ClockIcon, SuccessIcon, WarningIcon } from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

const MARKER_SIZE = 22;

const MARKERS = {
	done: { glyph: SuccessIcon, tone: "accent" },
	active: { glyph: ClockIcon, tone: "text" },
	stuck: { glyph: WarningIcon, tone: "warning" },
} as const;

interface StageRowProps {
	stage: TimelineStage;
	/** The service or person that the stage belongs to. */
	actorName?: string;
	isLast: boolean;
}

export function StageRow({
	stage: { id, status, occurredAt },
	actorName,
	isLast,
	children,
}: PropsWithChildren<StageRowProps>) {
	const { t } = useTranslation();
	const age = useRelativeTime(occurredAt);
	const title = t(
		`timeline.stages.${id}.${status === "done" ? "done" : "open"}`,
	);
	const facts = joinFacts(actorName, age);
	return (
		<HStack gap={1.5} align="stretch">
			<VStack align="center">
				<View style={styles.marker}>
					{status === "pending" ? (
						<View style={styles.pendingMarker} />
					) : (
						<Icon {...MARKERS[status]} size={MARKER_SIZE} isBold />
					)}
				</View>
				{!isLast && <View style={styles.connector(status === "done")} />}
			</VStack>
			<VStack isFlexible gap={1} style={!isLast && styles.spacedContent}>
				<HStack
					accessible
					aria-label={joinFacts(
						t(`timeline.statuses.${status}`, { title }),
						facts,
					)}
					justify="space-between"
					isWrapping
					style={styles.heading}
				>
					<Text
						variant="label"
						tone={status === "pending" ? "secondary" : "text"}
					>
						{title}
					</Text>
					<Text variant="caption" tone="secondary">
						{facts}
					</Text>
				</HStack>
				{children}
			</VStack>
		</HStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	marker: {
		width: MARKER_SIZE,
		height: MARKER_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
	pendingMarker: {
		width: theme.spacing(1.5),
		height: theme.spacing(1.5),
		borderWidth: 1.5,
		borderRadius: theme.radius.pill,
		borderColor: theme.colors.secondary,
	},
	connector: (isDone: boolean) => ({
		flex: 1,
		width: 2,
		borderRadius: theme.radius.pill,
		backgroundColor: isDone ? theme.colors.accent : theme.colors.fill,
	}),
	heading: { minHeight: MARKER_SIZE },
	spacedContent: { paddingBottom: theme.spacing(2) },
}));
