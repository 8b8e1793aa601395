import { ServiceError } from "@palmrack/api";
import { getHealthAtom } from "@palmrack/state";
import { formatTimestamp } from "@palmrack/utils";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import type { Action } from "../../actions/action";
import { useEditConnectionAction } from "../../actions/navigation";
import { useConnection } from "../../hooks/use-connections";
import { OfflineIcon, RefreshIcon } from "../../primitives/icons";
import type { ResourceState } from "../../queries/use-resource";
import { describeError, describeFailure } from "../../runtime/describe-error";
import { ActionButton, ActionIconButton } from "../action-button";
import { EmptyState } from "../empty-state";
import { Notice } from "../notice";

interface ResourceStateProps {
	state: ResourceState<unknown>;
}

function useRetryAction({ refresh }: ResourceState<unknown>): Action {
	const { t } = useTranslation();
	const { isPending, mutate } = useMutation({ mutationFn: refresh });
	return {
		label: t("common.retry"),
		icon: RefreshIcon,
		isPending,
		run: () => mutate(),
	};
}

function getSkippedCount(data: unknown): number {
	return typeof data === "object" && data && "skippedCount" in data
		? Number(data.skippedCount)
		: 0;
}

/** Says why the data on screen is stale or incomplete. Renders nothing when it is neither. */
export function ResourceNotice({ state }: ResourceStateProps) {
	const { t } = useTranslation();
	const authType = useConnection(state.connectionId)?.authType;
	const { activeHost, lastError } = useAtomValue(
		getHealthAtom(state.connectionId),
	);
	const retryButton = <ActionIconButton action={useRetryAction(state)} />;
	const skippedCount = getSkippedCount(state.data);
	if (state.data === undefined) {
		return null;
	}
	if (activeHost === "none") {
		const title = t("resource.offline", {
			time: formatTimestamp(state.updatedAt),
		});
		return (
			<Notice
				tone="warning"
				icon={OfflineIcon}
				title={title}
				message={lastError && describeFailure(lastError, authType)}
				trailing={retryButton}
			/>
		);
	}
	if (state.error) {
		const title = t("resource.refreshFailed", {
			time: formatTimestamp(state.updatedAt),
		});
		return (
			<Notice
				tone="error"
				title={title}
				message={describeError(state.error, authType)}
				trailing={retryButton}
			/>
		);
	}
	return skippedCount > 0 ? (
		<Notice message={t("resource.skipped", { count: skippedCount })} />
	) : null;
}

/** Replaces the content when a fetch failed and there is no snapshot. */
export function ResourceError({
	state,
	isCompact,
}: ResourceStateProps & { isCompact?: boolean }) {
	const { t } = useTranslation();
	const retryAction = useRetryAction(state);
	const editAction = useEditConnectionAction(state.connectionId);
	const message = describeError(
		state.error,
		useConnection(state.connectionId)?.authType,
	);
	if (isCompact) {
		return (
			<Notice
				tone="error"
				message={message}
				trailing={<ActionIconButton action={retryAction} />}
			/>
		);
	}
	const isRefusal =
		state.error instanceof ServiceError && state.error.code === "rejected";
	return (
		<EmptyState
			icon={OfflineIcon}
			tone="error"
			title={t("resource.loadFailed")}
			message={message}
			action={retryAction}
		>
			{!isRefusal && <ActionButton action={editAction} variant="plain" />}
		</EmptyState>
	);
}
