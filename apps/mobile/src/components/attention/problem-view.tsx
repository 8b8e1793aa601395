import type { Problem } from "@palmrack/models";
import { useConnection } from "../../hooks/use-connections";
import type { ProblemProps } from "./problem-layout";
import {
	ConnectionProblem,
	ContainerProblem,
	IndexerProblem,
	ServerProblem,
} from "./service-problems";
import {
	DownloadProblem,
	HistoryEntryProblem,
	QueueItemProblem,
	RequestProblem,
} from "./title-problems";

/** Renders `Layout` with the text and the fix of `item`. */
export function ProblemView({
	item,
	Layout,
}: Pick<ProblemProps<Problem["type"]>, "item" | "Layout">) {
	const connection = useConnection(item.connectionId);
	if (!connection) {
		return null;
	}
	const { problem } = item;
	const props = { item, connection, Layout };
	switch (problem.type) {
		case "connection":
			return <ConnectionProblem {...props} problem={problem} />;
		case "queueItem":
			return <QueueItemProblem {...props} problem={problem} />;
		case "download":
			return <DownloadProblem {...props} problem={problem} />;
		case "historyEntry":
			return <HistoryEntryProblem {...props} problem={problem} />;
		case "request":
			return <RequestProblem {...props} problem={problem} />;
		case "indexer":
			return <IndexerProblem {...props} problem={problem} />;
		case "container":
			return <ContainerProblem {...props} problem={problem} />;
		default:
			return <ServerProblem {...props} problem={problem} />;
	}
}
