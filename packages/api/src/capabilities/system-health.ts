import type { HealthIssue, List } from "@palmrack/models";
import type { ReadOptions } from "../http/service-request";

export interface SystemHealthCapability {
	listIssues(options?: ReadOptions): Promise<List<HealthIssue>>;
}
