import type { DownloadFile, DownloadQueue } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { useGoBackAction } from "../../actions/navigation";
import type { DownloadProps } from "../../components/downloads/download-menu";
import { EmptyState } from "../../components/empty-state";
import { ResourceList } from "../../components/resource/resource-list";
import {
	ResourcePage,
	ResourceView,
} from "../../components/resource/resource-view";
import { Row } from "../../components/row";
import { Screen } from "../../components/screen/screen";
import { Section } from "../../components/section";
import type { ConnectionProps } from "../../components/services/service-tab";
import { describeProgress } from "../../labels/downloads";
import { DownloadIcon } from "../../primitives/icons";
import { ProgressBar } from "../../primitives/progress-bar";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import {
	getDownloadFilesResource,
	getLiveQueueResource,
} from "../../queries/downloads";
import { refreshVisibleResources } from "../../queries/resource";
import { type ResourceState, useResource } from "../../queries/use-resource";
import { useRuntime } from "../../runtime/runtime-context";
import { DownloadOverview } from "./download-overview";

function FileRow({ file }: { file: DownloadFile }) {
	const baseName = file.name.slice(file.name.lastIndexOf("/") + 1);
	return (
		<Row title={baseName} subtitle={describeProgress(file)}>
			{file.progress < 1 && <ProgressBar progress={file.progress} />}
		</Row>
	);
}

function DownloadDetail({
	connection,
	item,
	queue,
}: DownloadProps & { queue: ResourceState<DownloadQueue> }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const files = useResource(getDownloadFilesResource(connection.id, item.id));
	const noFilesTitle = t("downloads.detail.noFiles");
	return (
		<ResourceList
			state={{
				...queue,
				refresh: () => refreshVisibleResources(runtime, connection.id),
			}}
			items={files.data?.items}
			renderItem={(file) => <FileRow file={file} />}
			header={
				<VStack gap={3}>
					<DownloadOverview connection={connection} item={item} />
					<Section title={t("downloads.detail.files")} />
				</VStack>
			}
			empty={{ icon: DownloadIcon, title: noFilesTitle }}
			// The banners follow the queue, whereas the skeleton and the error follow the files.
			listProps={{
				ListEmptyComponent: (
					<ResourceView state={files}>
						{() => <Text tone="secondary">{noFilesTitle}</Text>}
					</ResourceView>
				),
			}}
		/>
	);
}

export function DownloadPage({
	connection,
	itemId,
}: ConnectionProps & { itemId: string }) {
	const { t } = useTranslation();
	const goBackAction = useGoBackAction();
	const queue = useResource(getLiveQueueResource(connection.id));
	const item = queue.data?.items.find(({ id }) => id === itemId);
	return (
		<Screen title={t("downloads.download")} subtitle={connection.name}>
			{item ? (
				<DownloadDetail connection={connection} item={item} queue={queue} />
			) : (
				<ResourcePage state={queue}>
					{() => (
						<EmptyState
							icon={DownloadIcon}
							title={t("downloads.detail.missingTitle")}
							message={t("downloads.detail.missingMessage")}
							action={goBackAction}
						/>
					)}
				</ResourcePage>
			)}
		</Screen>
	);
}
