import type { RequestCandidate } from "@palmrack/models";
import { joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { RequestArtwork } from "../../components/media-requests/request-artwork";
import { AVAILABILITY_TONES } from "../../components/media-requests/request-text";
import { ROW_ARTWORK_WIDTH, Row, type RowProps } from "../../components/row";
import { StatusBadge } from "../../primitives/badge";
import { HStack } from "../../primitives/stack";

export interface CandidateProps {
	connectionId: string;
	candidate: RequestCandidate;
}

export function CandidateRow({
	connectionId,
	candidate,
	onPress,
}: CandidateProps & Pick<RowProps, "onPress">) {
	const { t } = useTranslation();
	const { mediaType, title, availability = "unavailable" } = candidate;
	return (
		<Row
			title={title.name}
			subtitle={joinFacts(title.year, t(`requests.mediaTypes.${mediaType}`))}
			leading={
				<RequestArtwork
					connectionId={connectionId}
					mediaType={mediaType}
					artwork={title.poster}
					width={ROW_ARTWORK_WIDTH}
				/>
			}
			hasChevron={onPress !== undefined}
			onPress={onPress}
		>
			{availability !== "unavailable" && (
				<HStack>
					<StatusBadge
						label={t(`requests.availabilities.${availability}`)}
						tone={AVAILABILITY_TONES[availability]}
					/>
				</HStack>
			)}
		</Row>
	);
}
