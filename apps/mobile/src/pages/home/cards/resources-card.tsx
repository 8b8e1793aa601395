import { resourceMetricNames } from "@palmrack/models";
import { ResourceChart } from "../../../components/media/resource-chart";
import { getResourceMetricsResource } from "../../../queries/media";
import { useResource } from "../../../queries/use-resource";
import { type CardProps, CardResource } from "./card-parts";

export function ResourcesCard({ connection, size }: CardProps) {
	const state = useResource(getResourceMetricsResource(connection.id));
	return (
		<CardResource state={state}>
			{(metrics) =>
				resourceMetricNames
					.filter((name) => metrics.samples[name])
					.slice(0, size === "large" ? undefined : 1)
					.map((name) => (
						<ResourceChart
							key={name}
							metrics={metrics}
							name={name}
							isCompact={size === "small"}
						/>
					))
			}
		</CardResource>
	);
}
