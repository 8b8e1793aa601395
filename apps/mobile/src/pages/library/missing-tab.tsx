import {
	containsTarget,
	getReleaseDayStart,
	type MissingEntry,
} from "@palmrack/models";
import { formatDate } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import {
	useManualSearchAction,
	useOpenAddMediaAction,
} from "../../actions/library/navigation";
import { SubjectRow } from "../../components/library/subject-row";
import { ResourceList } from "../../components/resource/resource-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { getSubjectName } from "../../labels/library";
import { StatusBadge } from "../../primitives/badge";
import { SuccessIcon } from "../../primitives/icons";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import {
	getLibraryQueueResource,
	getMissingResource,
} from "../../queries/library/activity";
import { usePagedResource } from "../../queries/use-paged-resource";
import { useResource } from "../../queries/use-resource";
import { MissingSummary } from "./missing-summary";

interface MissingRowProps {
	connectionId: string;
	entry: MissingEntry;
	isQueued: boolean;
}

function MissingRow({ connectionId, entry, isQueued }: MissingRowProps) {
	const { t } = useTranslation();
	const { subject, releaseTime, isReleased } = entry;
	const manualSearchAction = useManualSearchAction(
		connectionId,
		subject.target,
		getSubjectName(subject),
	);
	return (
		<SubjectRow
			connectionId={connectionId}
			// The release date below includes the year.
			subject={releaseTime ? { ...subject, year: undefined } : subject}
			onPress={manualSearchAction.run}
		>
			<HStack isWrapping>
				{releaseTime && (
					<Text variant="caption" tone="secondary">
						{formatDate(getReleaseDayStart(releaseTime))}
					</Text>
				)}
				{!isReleased && <StatusBadge label={t("library.status.unreleased")} />}
				{isQueued && (
					<StatusBadge label={t("library.queue.inQueue")} tone="accent" />
				)}
			</HStack>
		</SubjectRow>
	);
}

export function MissingTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const missing = usePagedResource(getMissingResource(connection.id));
	const queue = useResource(getLibraryQueueResource(connection.id));
	const { shape } = useMediaTraits(connection.id);
	const addAction = useOpenAddMediaAction(connection.id);
	const missingCount = missing.data?.totalCount ?? 0;
	const queuedTargets =
		queue.data?.items.flatMap(({ subject }) => subject?.target ?? []) ?? [];
	return (
		<ResourceList
			state={missing}
			items={missing.data?.items}
			shape={shape}
			renderItem={(entry) => (
				<MissingRow
					connectionId={connection.id}
					entry={entry}
					isQueued={queuedTargets.some((target) =>
						containsTarget(target, entry.subject.target),
					)}
				/>
			)}
			header={
				missingCount > 0 && (
					<MissingSummary
						connectionId={connection.id}
						missingCount={missingCount}
						caption={t("library.missing.hint")}
					/>
				)
			}
			empty={{
				icon: SuccessIcon,
				tone: "success",
				title: t("library.missing.emptyTitle"),
				message: t("library.missing.emptyMessage"),
				action: addAction,
			}}
		/>
	);
}
