import { createBackgroundScheduler, createWidgetPublisher } from "../widgets";

export function createWidgetStandIns() {
	return {
		widgetPublisher: createWidgetPublisher(),
		backgroundScheduler: createBackgroundScheduler(),
	};
}
