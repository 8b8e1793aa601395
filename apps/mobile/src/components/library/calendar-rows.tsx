import type { CalendarEvent } from "@palmrack/models";
import { formatClockTime, formatWeekdayDate } from "@palmrack/utils";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useOpenItemAction } from "../../actions/library/navigation";
import { useToday } from "../../hooks/use-today";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { FileStatusLabel } from "./file-status";
import { SubjectRow } from "./subject-row";

export function CalendarDayHeading({ dayStartAt }: { dayStartAt: number }) {
	const { t } = useTranslation();
	const dayCount = differenceInCalendarDays(dayStartAt, useToday());
	return (
		<HStack
			justify="space-between"
			align="baseline"
			isWrapping
			style={styles.heading}
		>
			<Text variant="sectionTitle" role="heading">
				{formatWeekdayDate(dayStartAt)}
			</Text>
			{dayCount >= 0 && (
				<Text variant="label" tone={dayCount === 0 ? "accent" : "secondary"}>
					{t("library.upcoming.relativeDay", { count: dayCount })}
				</Text>
			)}
		</HStack>
	);
}

export function CalendarEventRow({
	connectionId,
	event,
	children,
}: {
	connectionId: string;
	event: CalendarEvent;
	/** Further labels after the release time. */
	children?: ReactNode;
}) {
	const { t } = useTranslation();
	const { subject, releaseType } = event;
	const openAction = useOpenItemAction(connectionId, subject.target.itemId);
	return (
		<SubjectRow
			connectionId={connectionId}
			subject={subject}
			onPress={openAction?.run}
		>
			<HStack isWrapping>
				<Text variant="captionLabel" tone="accent" isNumeric>
					{releaseType === "episode"
						? formatClockTime(event.releaseAt)
						: t(`library.upcoming.types.${releaseType}`)}
				</Text>
				{event.hasFile && <FileStatusLabel status="downloaded" />}
				{children}
			</HStack>
		</SubjectRow>
	);
}

const styles = StyleSheet.create((theme) => ({
	heading: { paddingTop: theme.spacing(2) },
}));
