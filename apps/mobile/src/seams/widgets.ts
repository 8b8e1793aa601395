import type { WidgetName, WidgetTimeline } from "../widgets/widget-props";

export interface WidgetPublisher {
	/** The scheme of the links that open this build of the app. */
	urlScheme: string;
	/** Returns every name where the platform does not tell which widgets are on the home screen. */
	listInstalledWidgets(): Promise<readonly WidgetName[]>;
	publishTimeline(name: WidgetName, timeline: WidgetTimeline): Promise<void>;
	/** Android calls `handler` when a widget is added or resized, and every 30 minutes. */
	setUpdateHandler(handler: (name: WidgetName) => Promise<void>): void;
}

export interface BackgroundScheduler {
	/** The system runs `task` at most every 15 minutes while the app is not in the foreground. */
	schedulePeriodicTask(task: () => Promise<void>): Promise<void>;
}

export interface WidgetDependencies {
	widgetPublisher: WidgetPublisher;
	backgroundScheduler: BackgroundScheduler;
}
