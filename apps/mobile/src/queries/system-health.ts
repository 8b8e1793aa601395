import type { HealthIssue, List } from "@palmrack/models";
import type { Resource } from "./resource";

export function getHealthIssuesResource(
	connectionId: string,
): Resource<List<HealthIssue>> {
	return {
		connectionId,
		key: ["systemHealth", "issues"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ getCapability, signal }) =>
			getCapability("systemHealth").listIssues({ signal }),
	};
}
