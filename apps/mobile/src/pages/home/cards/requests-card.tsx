import type { MediaRequest } from "@palmrack/models";
import { formatCount, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import {
	useOpenRequestAction,
	useRequestActions,
} from "../../../actions/media-requests";
import { ActionButton } from "../../../components/action-button";
import { RequestArtwork } from "../../../components/media-requests/request-artwork";
import {
	describeRequestedMedia,
	getRequestName,
} from "../../../components/media-requests/request-text";
import { SuccessIcon } from "../../../primitives/icons";
import { Text } from "../../../primitives/text";
import {
	getRequestListResource,
	useRequestTitle,
} from "../../../queries/media-requests";
import { usePagedResource } from "../../../queries/use-paged-resource";
import {
	CardFigure,
	CardMessage,
	type CardProps,
	CardResource,
	cardRowCounts,
} from "./card-parts";
import { CARD_ARTWORK_WIDTH, CardRow } from "./card-row";

function RequestCardRow({
	connectionId,
	request,
}: {
	connectionId: string;
	request: MediaRequest;
}) {
	const { t } = useTranslation();
	const title = useRequestTitle(connectionId, request);
	const name = getRequestName(request, title);
	const target = { connectionId, request, name };
	const { approveAction } = useRequestActions(target);
	const openAction = useOpenRequestAction(target);
	return (
		<CardRow
			title={name}
			caption={joinFacts(
				describeRequestedMedia(request, undefined),
				request.is4k && t("requests.quality4k"),
				request.requesterName,
			)}
			leading={
				<RequestArtwork
					connectionId={connectionId}
					mediaType={request.mediaType}
					artwork={title?.poster}
					width={CARD_ARTWORK_WIDTH}
				/>
			}
			trailing={
				approveAction && (
					<ActionButton
						action={approveAction}
						variant="primary"
						icon={undefined}
						accessibilityLabel={t("requests.actionFor", {
							action: approveAction.label,
							name,
						})}
					/>
				)
			}
			onPress={openAction.run}
		/>
	);
}

export function RequestsCard({ connection, size }: CardProps) {
	const { t } = useTranslation();
	const state = usePagedResource(
		getRequestListResource(connection.id, "pending"),
	);
	const rowCount = cardRowCounts[size];
	return (
		<CardResource state={state}>
			{({ items, totalCount }) => {
				const pendingCount = totalCount ?? items.length;
				if (size === "small") {
					return (
						<CardFigure
							value={formatCount(pendingCount)}
							label={t("home.cards.requests.pending")}
						/>
					);
				}
				return (
					<>
						{items.length === 0 && (
							<CardMessage
								icon={SuccessIcon}
								message={t("home.cards.requests.empty")}
							/>
						)}
						{items.slice(0, rowCount).map((request) => (
							<RequestCardRow
								key={request.id}
								connectionId={connection.id}
								request={request}
							/>
						))}
						{pendingCount > rowCount && (
							<Text variant="caption" tone="secondary">
								{t("home.moreCount", { count: pendingCount - rowCount })}
							</Text>
						)}
					</>
				);
			}}
		</CardResource>
	);
}
