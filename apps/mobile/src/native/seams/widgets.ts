import type { WidgetDependencies } from "../../seams/widgets";
import { backgroundScheduler } from "../background-scheduler";
import { widgetPublisher } from "../widgets/publisher";

export function createWidgetDependencies(): WidgetDependencies {
	return { widgetPublisher, backgroundScheduler };
}
