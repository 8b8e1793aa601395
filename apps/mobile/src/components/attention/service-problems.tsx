import { formatTimestamp } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useRetryConnectionAction } from "../../actions/attention";
import { useStartComputeAction } from "../../actions/compute";
import { useOpenWebAppAction } from "../../actions/connections";
import { useTestIndexerAction } from "../../actions/indexers";
import { useEditConnectionAction } from "../../actions/navigation";
import { useOpenService } from "../../hooks/use-open-service";
import { ContainerIcon, IndexerIcon } from "../../primitives/icons";
import { showErrorToast, showSuccessToast } from "../../primitives/toast";
import { getNasComputeSource } from "../../queries/nas";
import { describeFailure } from "../../runtime/describe-error";
import { IconTile } from "../icon-tile";
import { ServiceGlyph } from "../services/service-glyph";
import type { ProblemProps } from "./problem-layout";
import {
	describeServerProblem,
	type ServerProblemType,
} from "./server-problem-text";

export function ConnectionProblem({
	item,
	problem: { failure },
	connection,
	Layout,
}: ProblemProps<"connection">) {
	const { t } = useTranslation();
	const editAction = useEditConnectionAction(connection.id);
	const retryAction = useRetryConnectionAction(connection.id);
	const isTransient = ["unreachable", "timeout", "http"].includes(failure.code);
	return (
		<Layout
			item={item}
			title={connection.name}
			status={t(
				failure.code === "authentication"
					? "attention.loginRejected"
					: "attention.unreachable",
			)}
			cause={describeFailure(failure, connection.authType)}
			leading={<ServiceGlyph kind={connection.kind} />}
			fixAction={isTransient ? retryAction : editAction}
			onPress={editAction.run}
		/>
	);
}

export function IndexerProblem({
	item,
	problem: { indexer, severity },
	connection,
	Layout,
}: ProblemProps<"indexer">) {
	const { t } = useTranslation();
	const openService = useOpenService();
	const testAction = useTestIndexerAction(connection.id, indexer, ([result]) =>
		result?.failure
			? showErrorToast(describeFailure(result.failure))
			: showSuccessToast(t("indexers.testPassed")),
	);
	return (
		<Layout
			item={item}
			title={indexer.name}
			status={t("attention.indexerFailing")}
			cause={t("attention.indexerCause", {
				time: indexer.retryAt && formatTimestamp(indexer.retryAt),
			})}
			leading={<IconTile icon={IndexerIcon} tone={severity} />}
			fixAction={{ ...testAction, label: t("attention.testIndexer") }}
			onPress={() => openService(connection.id)}
		/>
	);
}

export function ContainerProblem({
	item,
	problem: { container, severity },
	connection,
	Layout,
}: ProblemProps<"container">) {
	const { t } = useTranslation();
	const openService = useOpenService();
	const startAction = useStartComputeAction(
		getNasComputeSource(connection.id),
		container,
	);
	return (
		<Layout
			item={item}
			title={container.name}
			status={t(`compute.states.${container.state}`)}
			cause={t("attention.containerCause")}
			leading={<IconTile icon={ContainerIcon} tone={severity} />}
			fixAction={startAction}
			onPress={() => openService(connection.id, "compute")}
		/>
	);
}

/** A problem that can be fixed only in the server's own interface. */
export function ServerProblem({
	item,
	problem,
	connection,
	Layout,
}: ProblemProps<ServerProblemType>) {
	const openService = useOpenService();
	const openWebAppAction = useOpenWebAppAction(connection);
	const {
		icon,
		tabId,
		title = connection.name,
		status,
		cause,
	} = describeServerProblem(problem);
	return (
		<Layout
			item={item}
			title={title}
			status={status}
			cause={cause}
			leading={<IconTile icon={icon} tone={problem.severity} />}
			fixAction={openWebAppAction}
			onPress={() => openService(connection.id, tabId)}
		/>
	);
}
