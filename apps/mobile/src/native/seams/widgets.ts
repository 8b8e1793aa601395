import type { WidgetDependencies } from "../../seams/widgets";

export function createWidgetDependencies(): WidgetDependencies {
	return {};
}
