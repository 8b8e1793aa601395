import {
	getIndexerState,
	type Indexer,
	type IndexerTestResult,
} from "@palmrack/models";
import { formatCount } from "@palmrack/utils";
import { unionBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTestAllIndexersAction } from "../../actions/indexers";
import { ActionButton } from "../../components/action-button";
import { EmptyState } from "../../components/empty-state";
import { FigureRow } from "../../components/facts";
import { HealthSection } from "../../components/health/health-section";
import { ResourcePage } from "../../components/resource/resource-view";
import { RowGroup, Section } from "../../components/section";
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

function IndexerSection({
	connectionId,
	indexers,
}: {
	connectionId: string;
	indexers: Indexer[];
}) {
	const { t } = useTranslation();
	const [testResults, setTestResults] = useState<IndexerTestResult[]>([]);
	const addTestResults = (results: IndexerTestResult[]) =>
		setTestResults((previous) =>
			unionBy(results, previous, ({ indexerId }) => indexerId),
		);
	const testAllAction = useTestAllIndexersAction(connectionId, addTestResults);
	return (
		<Section
			title={t("indexers.tabs.indexers")}
			trailing={<ActionButton action={testAllAction} />}
		>
			<RowGroup>
				{indexers.map((indexer) => (
					<IndexerRow
						key={indexer.id}
						connectionId={connectionId}
						indexer={indexer}
						testResult={testResults.find(
							({ indexerId }) => indexerId === indexer.id,
						)}
						onTestResults={addTestResults}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

export function IndexersTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const indexers = useResource(getIndexersResource(connection.id));
	return (
		<ResourcePage state={indexers}>
			{({ items }) =>
				items.length === 0 ? (
					<EmptyState
						icon={IndexerIcon}
						title={t("indexers.emptyTitle")}
						message={t("indexers.emptyMessage")}
					/>
				) : (
					<>
						<IndexerSummary indexers={items} />
						<HealthSection connectionId={connection.id} />
						<IndexerSection connectionId={connection.id} indexers={items} />
					</>
				)
			}
		</ResourcePage>
	);
}
