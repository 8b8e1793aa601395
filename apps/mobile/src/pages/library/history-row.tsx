import type { LibraryHistoryEvent } from "@palmrack/models";
import { formatTimestamp, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useOpenItemAction } from "../../actions/library/navigation";
import { LibraryRowArtwork } from "../../components/library/library-artwork";
import { Row } from "../../components/row";
import { getSubjectName } from "../../labels/library";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";

const eventTones: Partial<Record<LibraryHistoryEvent["type"], Tone>> = {
	grabbed: "text",
	imported: "success",
	failed: "error",
};

export function HistoryRow({
	connectionId,
	event,
}: {
	connectionId: string;
	event: LibraryHistoryEvent;
}) {
	const { t } = useTranslation();
	const { subject, releaseTitle, type, occurredAt } = event;
	const openAction = useOpenItemAction(connectionId, subject?.target.itemId);
	return (
		<Row
			title={subject ? getSubjectName(subject) : releaseTitle}
			leading={
				<LibraryRowArtwork
					connectionId={connectionId}
					artwork={subject?.poster}
				/>
			}
			onPress={openAction?.run}
		>
			<Text variant="caption" tone="secondary" numberOfLines={2}>
				{event.message ?? releaseTitle}
			</Text>
			<HStack isWrapping>
				<Text variant="captionLabel" tone={eventTones[type] ?? "secondary"}>
					{t(`library.history.types.${type}`)}
				</Text>
				<Text variant="caption" tone="secondary">
					{joinFacts(event.quality, occurredAt && formatTimestamp(occurredAt))}
				</Text>
			</HStack>
		</Row>
	);
}
