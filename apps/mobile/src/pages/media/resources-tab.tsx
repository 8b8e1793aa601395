import { resourceMetricNames } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { ResourceChart } from "../../components/media/resource-chart";
import { Notice } from "../../components/notice";
import { ResourcePage } from "../../components/resource/resource-view";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Card } from "../../primitives/card";
import { VStack } from "../../primitives/stack";
import { getResourceMetricsResource } from "../../queries/media";
import { useResource } from "../../queries/use-resource";
import { ChartSkeleton } from "./chart-skeleton";

export function ResourcesTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const state = useResource(getResourceMetricsResource(connection.id));
	return (
		<ResourcePage state={state} skeleton={<ChartSkeleton />}>
			{(metrics) => (
				<VStack gap={2}>
					{metrics.samplingReason && (
						<Notice
							title={t(
								`media.resources.samplingReasons.${metrics.samplingReason}`,
							)}
							message={t("media.resources.samplingMessage")}
						/>
					)}
					{resourceMetricNames
						.filter((name) => name in metrics.samples)
						.map((name) => (
							<Card key={name}>
								<ResourceChart metrics={metrics} name={name} />
							</Card>
						))}
				</VStack>
			)}
		</ResourcePage>
	);
}
