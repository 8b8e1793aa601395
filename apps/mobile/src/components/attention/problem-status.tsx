import { useConnection } from "../../hooks/use-connections";
import { Text } from "../../primitives/text";
import type { ProblemLayoutProps } from "./problem-layout";

/** The condition in the colour of its severity, then the service, unless `title` already names it. */
export function ProblemStatus({
	item,
	title,
	status,
}: Pick<ProblemLayoutProps, "item" | "title" | "status">) {
	const serviceName = useConnection(item.connectionId)?.name;
	return (
		<Text variant="caption" tone="secondary">
			<Text variant="captionLabel" tone={item.problem.severity}>
				{status}
			</Text>
			{serviceName === title ? null : ` · ${serviceName}`}
		</Text>
	);
}
