import type { SubtitleMediaType } from "@palmrack/models";
import { formatCount } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useSearchAllSubtitlesAction } from "../../actions/subtitles";
import { ActionButton } from "../../components/action-button";
import { ResourceList } from "../../components/resource/resource-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Card } from "../../primitives/card";
import { SubtitleIcon } from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { getMissingSubtitlesResource } from "../../queries/subtitles";
import { usePagedResource } from "../../queries/use-paged-resource";
import { MissingRow } from "./missing-row";

interface MissingListProps {
	connectionId: string;
	mediaType: SubtitleMediaType;
}

function MissingSummary({
	connectionId,
	mediaType,
	count,
}: MissingListProps & { count: number }) {
	const { t } = useTranslation();
	const searchAllAction = useSearchAllSubtitlesAction(
		connectionId,
		mediaType,
		count,
	);
	return (
		<Card>
			<HStack justify="space-between" isWrapping>
				<VStack accessible>
					<Text variant="detailTitle" isNumeric>
						{formatCount(count)}
					</Text>
					<Text tone="secondary">
						{t(`subtitles.missingLabel.${mediaType}`, { count })}
					</Text>
				</VStack>
				<ActionButton action={searchAllAction} variant="primary" />
			</HStack>
		</Card>
	);
}

function MissingList({ connectionId, mediaType }: MissingListProps) {
	const { t } = useTranslation();
	const missing = usePagedResource(
		getMissingSubtitlesResource(connectionId, mediaType),
	);
	const count = missing.data?.totalCount ?? missing.data?.items.length ?? 0;
	return (
		<ResourceList
			state={missing}
			items={missing.data?.items}
			shape="poster"
			header={
				count > 0 && (
					<MissingSummary
						connectionId={connectionId}
						mediaType={mediaType}
						count={count}
					/>
				)
			}
			empty={{
				icon: SubtitleIcon,
				tone: "success",
				title: t("subtitles.noneMissingTitle"),
				message: t("subtitles.noneMissingMessage"),
			}}
			renderItem={(item) => (
				<MissingRow connectionId={connectionId} item={item} />
			)}
		/>
	);
}

export function EpisodesTab({ connection }: ConnectionProps) {
	return <MissingList connectionId={connection.id} mediaType="series" />;
}

export function MoviesTab({ connection }: ConnectionProps) {
	return <MissingList connectionId={connection.id} mediaType="movie" />;
}
