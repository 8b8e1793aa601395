import { runInNewContext } from "node:vm";
import * as swiftUi from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { widgetPublisher as androidPublisher } from "@palmrack/mobile/src/native/widgets/publisher.android";
import { widgetPublisher as iosPublisher } from "@palmrack/mobile/src/native/widgets/publisher.ts";
import {
	getWidgetTimeline,
	type WidgetInput,
} from "@palmrack/mobile/src/widgets/timeline";
import type { WidgetName } from "@palmrack/mobile/src/widgets/widget-props";
import { createWidget } from "expo-widgets";
import { jsx } from "react/jsx-runtime";
import { AndroidWidget } from "react-native-android-widget/lib/commonjs/AndroidWidget";

jest.mock("expo-widgets", () => ({ createWidget: jest.fn() }));
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
	AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));

const IOS_FAMILIES = {
	small: "systemSmall",
	medium: "systemMedium",
	large: "systemLarge",
};
const ANDROID_SIZES = {
	small: { width: 160, height: 160 },
	medium: { width: 340, height: 160 },
	large: { width: 340, height: 350 },
};

interface RenderOptions {
	size?: keyof typeof IOS_FAMILIES;
	scheme?: "light" | "dark";
}

function listNodes(node) {
	const children = [node.children ?? node.props.children].flat(Infinity);
	return [node, ...children.filter((child) => child?.props).flatMap(listNodes)];
}

/** Returns the layout source and the timeline entries that the widget extension would read. */
export async function publishIosWidget(name: WidgetName, input: WidgetInput) {
	const updateTimeline = jest.fn();
	jest.mocked(createWidget).mockReturnValue({ updateTimeline });
	await iosPublisher.publishTimeline(name, getWidgetTimeline(name, input));
	return {
		layoutSource: jest.mocked(createWidget).mock.lastCall[1],
		entries: updateTimeline.mock.lastCall[0],
	};
}

/** Evaluates the layout as the extension does, so that a reference to the module's scope throws. */
export async function renderIosWidget(
	name: WidgetName,
	input: WidgetInput,
	{ size = "medium", scheme = "light" }: RenderOptions = {},
) {
	const { layoutSource, entries } = await publishIosWidget(name, input);
	const renderLayout = runInNewContext(`(${layoutSource})`, {
		...swiftUi,
		...modifiers,
		_jsx: jsx,
		_jsxs: jsx,
	});
	const root = renderLayout(entries[0].props, {
		widgetFamily: IOS_FAMILIES[size],
		colorScheme: scheme,
	});
	const textNodes = listNodes(root).filter(({ type }) => type === swiftUi.Text);
	const findModifier = (node, type) =>
		node.props.modifiers.find(({ $type }) => $type === type);
	return {
		texts: textNodes.map(({ props }) => props.children),
		titleColor: findModifier(textNodes[0], "foregroundStyle").style.color,
		url: findModifier(root, "widgetURL").url,
	};
}

/** Reads the view tree that the library sends to its native module. */
export async function renderAndroidWidget(
	name: WidgetName,
	input: WidgetInput,
	{ size = "medium", scheme = "light" }: RenderOptions = {},
) {
	jest
		.mocked(AndroidWidget.getWidgetInfo)
		.mockResolvedValue([ANDROID_SIZES[size]]);
	const drawnTrees = new Promise((resolve) =>
		jest.mocked(AndroidWidget.drawWidgetById).mockImplementation(resolve),
	);
	await androidPublisher.publishTimeline(name, getWidgetTimeline(name, input));
	const root = (await drawnTrees)[scheme];
	const textNodes = listNodes(root).filter(({ type }) => type === "TextWidget");
	return {
		texts: textNodes.map(({ props }) => props.text),
		titleColor: textNodes[0].props.color,
		url: root.props.clickActionData.uri,
		accessibilityLabel: root.props.accessibilityLabel,
	};
}
