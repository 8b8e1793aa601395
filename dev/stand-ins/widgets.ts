import type {
	WidgetName,
	WidgetTimeline,
} from "@palmrack/mobile/src/widgets/widget-props";

export function createWidgetPublisher() {
	const installedWidgets = new Set<WidgetName>();
	const timelines = new Map<WidgetName, WidgetTimeline>();
	let updateHandler: ((name: WidgetName) => Promise<void>) | undefined;
	return {
		installedWidgets,
		timelines,
		urlScheme: "palmrack-dev",
		listInstalledWidgets: async () => [...installedWidgets],
		async publishTimeline(name: WidgetName, timeline: WidgetTimeline) {
			timelines.set(name, timeline);
		},
		setUpdateHandler(handler: typeof updateHandler) {
			updateHandler = handler;
		},
		/** Simulates the launcher's request to draw a widget. */
		requestUpdate: async (name: WidgetName) => updateHandler?.(name),
	};
}

export function createBackgroundScheduler() {
	let periodicTask: (() => Promise<void>) | undefined;
	return {
		async schedulePeriodicTask(task: () => Promise<void>) {
			periodicTask = task;
		},
		/** Simulates a background launch by the system. */
		runTask: async () => periodicTask?.(),
	};
}
