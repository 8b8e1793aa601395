import type { AlertDependencies } from "../../seams/alerts";

export function createAlertDependencies(): AlertDependencies {
	return {};
}
