import type { AgendaEvent, AgendaStatus } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { fileStatusAppearances } from "../../components/library/file-status";
import { useConnection } from "../../hooks/use-connections";
import { Icon, type IconGlyph } from "../../primitives/icon";
import { DownloadIcon, WarningIcon } from "../../primitives/icons";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";

export const agendaStatusAppearances: Record<
	AgendaStatus,
	{ icon: IconGlyph; tone: Tone }
> = {
	...fileStatusAppearances,
	downloading: { icon: DownloadIcon, tone: "accent" },
	stuck: { icon: WarningIcon, tone: "warning" },
};

/** The status of a release that is due but has no file, and the name of its manager. */
export function AgendaLabels({
	event: { status, connectionId },
}: {
	event: AgendaEvent;
}) {
	const { t } = useTranslation();
	const connection = useConnection(connectionId);
	const { icon, tone } = agendaStatusAppearances[status];
	return (
		<>
			{status !== "downloaded" && status !== "unreleased" && (
				<HStack gap={0.5}>
					<Icon glyph={icon} tone={tone} size={14} isBold />
					<Text variant="captionLabel" tone={tone}>
						{t(`calendar.status.${status}`)}
					</Text>
				</HStack>
			)}
			<Text variant="caption" tone="secondary">
				{connection?.name}
			</Text>
		</>
	);
}
