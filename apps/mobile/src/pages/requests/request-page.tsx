import type { MediaRequest, RequestTitle } from "@palmrack/models";
import { formatDate, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useRequestActions } from "../../actions/media-requests";
import {
	DetailHeader,
	DetailHeaderSkeleton,
} from "../../components/detail-header";
import { FactList } from "../../components/facts";
import { RequestArtwork } from "../../components/media-requests/request-artwork";
import { RequestButtons } from "../../components/media-requests/request-buttons";
import {
	describeRequestedMedia,
	describeRequestState,
	describeSeason,
	getRequestName,
	STATUS_TONES,
} from "../../components/media-requests/request-text";
import { ResourcePage } from "../../components/resource/resource-view";
import { ArtworkBackdrop } from "../../components/screen/backdrop";
import { Screen } from "../../components/screen/screen";
import { Section } from "../../components/section";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Text } from "../../primitives/text";
import { useMediaRequest, useRequestTitle } from "../../queries/media-requests";
import { RequestTimeline } from "./request-timeline";

interface RequestDetailsProps {
	connectionId: string;
	request: MediaRequest;
	title: RequestTitle | undefined;
}

function RequestHeader({ connectionId, request, title }: RequestDetailsProps) {
	const { t } = useTranslation();
	const name = getRequestName(request, title);
	const { approveAction, declineAction, retryAction } = useRequestActions({
		connectionId,
		request,
		name,
	});
	return (
		<DetailHeader
			artwork={
				<RequestArtwork
					connectionId={connectionId}
					mediaType={request.mediaType}
					artwork={title?.poster}
				/>
			}
			title={name}
			facts={joinFacts(
				describeRequestedMedia(request, title),
				request.is4k && t("requests.quality4k"),
			)}
		>
			{(approveAction || retryAction) && (
				<RequestButtons
					actions={[approveAction, declineAction, retryAction]}
					name={name}
				/>
			)}
		</DetailHeader>
	);
}

function RequestFacts({ request }: { request: MediaRequest }) {
	const { t } = useTranslation();
	const { requesterName, requestedAt, availability, declineReason } = request;
	const state = describeRequestState(request);
	return (
		<FactList
			facts={[
				{ label: t("requests.requester"), value: requesterName },
				{
					label: t("requests.requestDate"),
					value: requestedAt !== undefined && formatDate(requestedAt),
				},
				{ label: t("requests.status"), value: state.label, tone: state.tone },
				{ label: t("requests.declineReason"), value: declineReason },
				{
					label: t("requests.availability"),
					value: t(`requests.availabilityDetails.${availability}`),
				},
			]}
		/>
	);
}

function RequestDetails({ connectionId, request, title }: RequestDetailsProps) {
	const { t } = useTranslation();
	const seasonFacts = request.seasons.map(({ seasonNumber, status }) => ({
		label: describeSeason(seasonNumber),
		value: t(`requests.statuses.${status}`),
		tone: STATUS_TONES[status],
	}));
	return (
		<>
			<RequestHeader
				connectionId={connectionId}
				request={request}
				title={title}
			/>
			<RequestTimeline connectionId={connectionId} request={request} />
			<RequestFacts request={request} />
			{seasonFacts.length > 0 && (
				<Section title={t("requests.seasons")}>
					<FactList facts={seasonFacts} />
				</Section>
			)}
			{title?.overview ? (
				<Section title={t("requests.overview")}>
					<Text tone="secondary">{title.overview}</Text>
				</Section>
			) : null}
		</>
	);
}

export function RequestPage({
	connection,
	requestId,
}: ConnectionProps & { requestId: string }) {
	const { t } = useTranslation();
	const state = useMediaRequest(connection.id, requestId);
	const title = useRequestTitle(connection.id, state.data);
	return (
		<Screen
			title={t("requests.detailTitle")}
			subtitle={connection.name}
			backdrop={
				<ArtworkBackdrop connectionId={connection.id} artwork={title?.poster} />
			}
		>
			<ResourcePage
				state={state}
				skeleton={<DetailHeaderSkeleton />}
				hasOtherServices
			>
				{(request) => (
					<RequestDetails
						connectionId={connection.id}
						request={request}
						title={title}
					/>
				)}
			</ResourcePage>
		</Screen>
	);
}
