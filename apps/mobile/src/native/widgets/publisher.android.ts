import {
	getWidgetInfo,
	registerWidgetTaskHandler,
	requestWidgetUpdate,
} from "react-native-android-widget";
import type { WidgetPublisher } from "../../dependencies";
import { widgetNames } from "../../widgets/widget-props";
import { renderAndroidWidget } from "./android/widget-view";
import { urlScheme } from "./url-scheme";

export const widgetPublisher: WidgetPublisher = {
	urlScheme,
	async listInstalledWidgets() {
		const instances = await Promise.all(
			widgetNames.map((name) => getWidgetInfo(name)),
		);
		return widgetNames.filter((_name, index) => instances[index]?.length);
	},
	// Android cannot schedule `timeline.next`; a widget turns grey at its next periodic update.
	publishTimeline: (widgetName, { current }) =>
		requestWidgetUpdate({
			widgetName,
			renderWidget: (size) => ({
				light: renderAndroidWidget(current, current.palettes.light, size),
				dark: renderAndroidWidget(current, current.palettes.dark, size),
			}),
		}),
	setUpdateHandler(handler) {
		registerWidgetTaskHandler(async ({ widgetAction, widgetInfo }) => {
			const name = widgetNames.find(
				(candidate) => candidate === widgetInfo.widgetName,
			);
			if (name && widgetAction !== "WIDGET_DELETED") {
				await handler(name);
			}
		});
	},
};
