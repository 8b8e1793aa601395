// The iOS publisher. Android resolves publisher.android.ts, because SwiftUI components cannot be imported there.
import { createWidget } from "expo-widgets";
import type { WidgetPublisher } from "../../dependencies";
import { type WidgetProps, widgetNames } from "../../widgets/widget-props";
import { IosWidgetView } from "./ios-view";
import { urlScheme } from "./url-scheme";

/** Props are stored in `UserDefaults`, which raises an exception for an undefined value. */
function omitUndefined(props: WidgetProps): WidgetProps {
	return JSON.parse(JSON.stringify(props));
}

export const widgetPublisher: WidgetPublisher = {
	urlScheme,
	listInstalledWidgets: async () => widgetNames,
	async publishTimeline(name, { current, next }) {
		const currentProps = omitUndefined(current);
		const entries = [{ date: new Date(), props: currentProps }];
		if (next) {
			entries.push({
				date: new Date(next.startAt),
				props: omitUndefined(next.props),
			});
		}
		// Creating the widget again also replaces the stored props of its placeholder.
		createWidget(name, IosWidgetView, currentProps).updateTimeline(entries);
	},
	// WidgetKit draws the stored timeline without the app.
	setUpdateHandler() {},
};
