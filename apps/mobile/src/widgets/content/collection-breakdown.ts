import type { CollectionLibrary } from "@palmrack/models";
import { formatCount } from "@palmrack/utils";
import { groupBy, sumBy } from "es-toolkit";
import { t } from "i18next";
import { limitSlices } from "../../chart-geometry/donut";
import type { ContentOptions, WidgetContent } from "../widget-props";

const MAX_SLICE_COUNT = 4;

function countItems(libraries: CollectionLibrary[]): number {
	return sumBy(libraries, ({ itemCount }) => itemCount);
}

export function getCollectionBreakdownContent(
	libraries: CollectionLibrary[],
	{ hidesTitles }: ContentOptions,
): WidgetContent {
	const count = countItems(libraries);
	const groups = groupBy(libraries, ({ name, type }) =>
		hidesTitles ? t(`media.collection.types.${type}`) : name,
	);
	const slices = Object.entries(groups).map(([label, members]) => ({
		label,
		value: countItems(members),
	}));
	const data = limitSlices(
		slices,
		MAX_SLICE_COUNT,
		t("widgets.collection.remaining"),
	).map(({ label, value }) => ({
		label,
		fraction: value / count,
		value: formatCount(value),
	}));
	return {
		headline: formatCount(count),
		caption: t("widgets.collection.count", { count }),
		detail: count > 0 ? { type: "donut", data } : undefined,
	};
}
