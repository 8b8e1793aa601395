import {
	getIndexerState,
	type Indexer,
	type IndexerTestResult,
} from "@palmrack/models";
import { formatCount } from "@palmrack/utils";
import { keyBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTestAllIndexersAction } from "../../actions/indexers";
import { ActionButton } from "../../components/action-button";
import { FigureRow } from "../../components/facts";
import { HealthSection } from "../../components/health/health-section";
import { GroupedList } from "../../components/resource/grouped-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Card } from "../../primitives/card";
import { IndexerIcon } from "../../primitives/icons";
import { getIndexersResource } from "../../queries/indexers";
import { useResource } from "../../queries/use-resource";
import { IndexerRow, stateTones } from "./indexer-row";

function IndexerSummary({ indexers }: { indexers: Indexer[] }) {
	const { t } = useTranslation();
	const figures = (["working", "failing", "disabled"] as const).map((state) => {
		const count = indexers.filter(
			(indexer) => getIndexerState(indexer) === state,
		).length;
		return {
			label: t(`indexers.states.${state}`),
			value: formatCount(count),
			tone: count > 0 ? stateTones[state] : undefined,
		};
	});
	return (
		<Card>
			<FigureRow figures={figures} />
		</Card>
	);
}

export function IndexersTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const state = useResource(getIndexersResource(connection.id));
	const [testResults, setTestResults] = useState<
		Record<string, IndexerTestResult>
	>({});
	const addTestResults = (results: IndexerTestResult[]) =>
		setTestResults((previous) => ({
			...previous,
			...keyBy(results, ({ indexerId }) => indexerId),
		}));
	const testAllAction = useTestAllIndexersAction(connection.id, addTestResults);
	const indexers = state.data?.items ?? [];
	const group = {
		id: "indexers",
		title: t("indexers.tabs.indexers"),
		trailing: <ActionButton action={testAllAction} />,
		rows: indexers.map((indexer) => (
			<IndexerRow
				key={indexer.id}
				connectionId={connection.id}
				indexer={indexer}
				testResult={testResults[indexer.id]}
				onTestResults={addTestResults}
			/>
		)),
	};
	return (
		<GroupedList
			state={state}
			groups={[group]}
			header={
				indexers.length > 0 && (
					<>
						<IndexerSummary indexers={indexers} />
						<HealthSection connectionId={connection.id} />
					</>
				)
			}
			empty={{
				icon: IndexerIcon,
				title: t("indexers.emptyTitle"),
				message: t("indexers.emptyMessage"),
			}}
		/>
	);
}
