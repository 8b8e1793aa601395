import type { ConnectionProps } from "../../components/services/service-tab";
import { CountBadge } from "../../primitives/badge";
import { getWarningsResource } from "../../queries/nas";
import { useResource } from "../../queries/use-resource";

export function WarningsBadge({ connection }: ConnectionProps) {
	const { data } = useResource({
		...getWarningsResource(connection.id),
		refresh: "slow",
	});
	const warnings = data?.items.filter(({ severity }) => severity !== "notice");
	return <CountBadge count={warnings?.length} />;
}
