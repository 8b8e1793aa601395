import { ServiceError } from "@palmrack/api";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useLocalAction } from "../../actions/use-local-action";
import { EmptyState } from "../../components/empty-state";
import { StreamFigures } from "../../components/media/stream-figures";
import { StreamRow } from "../../components/media/stream-row";
import { ResourceList } from "../../components/resource/resource-list";
import { ScrollPage } from "../../components/screen/scroll-page";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Card } from "../../primitives/card";
import { OfflineIcon, RefreshIcon, StreamIcon } from "../../primitives/icons";
import { getStreamsResource } from "../../queries/media";
import { useResource } from "../../queries/use-resource";

/** Explains why a service that is online cannot know the streams. Returns undefined for any other `error`. */
function describeUnknownStreams(error: unknown, service: string, t: TFunction) {
	if (!(error instanceof ServiceError)) {
		return undefined;
	}
	const server = error.detail;
	switch (error.reason) {
		case "upstreamUnreachable":
			return {
				title: t("media.streams.serverDownTitle", { service, server }),
				message: t("media.streams.serverDownMessage", { server }),
			};
		case "unsupported":
			return {
				title: t("media.streams.selfSignedTitle"),
				message: t("media.streams.selfSignedMessage", { service }),
			};
		default:
			return undefined;
	}
}

export function StreamsTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const streams = useResource(getStreamsResource(connection.id));
	const retryAction = useLocalAction({
		label: t("common.retry"),
		icon: RefreshIcon,
		perform: streams.refresh,
	});
	const explanation = describeUnknownStreams(streams.error, connection.name, t);
	const items = streams.data?.items ?? [];
	if (explanation) {
		return (
			<ScrollPage onRefresh={streams.refresh}>
				<EmptyState
					{...explanation}
					icon={OfflineIcon}
					tone="warning"
					action={retryAction}
				/>
			</ScrollPage>
		);
	}
	return (
		<ResourceList
			state={streams}
			items={items}
			shape="poster"
			header={
				items.length > 0 && (
					<Card>
						<StreamFigures streams={items} />
					</Card>
				)
			}
			renderItem={(stream) => (
				<StreamRow connectionId={connection.id} stream={stream} />
			)}
			empty={{
				icon: StreamIcon,
				title: t("media.streams.emptyTitle"),
				message: t("media.streams.emptyMessage"),
			}}
		/>
	);
}
