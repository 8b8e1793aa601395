import {
	type DownloadItem,
	type DownloadQueue,
	downloadStates,
} from "@palmrack/models";
import { formatCount, formatSpeed, splitReleaseName } from "@palmrack/utils";
import { countBy, partition, sumBy } from "es-toolkit";
import { t } from "i18next";
import { formatProgress } from "../../labels/downloads";
import {
	type ContentOptions,
	MAX_ROW_COUNT,
	type WidgetContent,
	type WidgetRow,
} from "../widget-props";

function toItemRows(items: DownloadItem[]): WidgetRow[] {
	return partition(items, ({ state }) => state === "downloading")
		.flat()
		.slice(0, MAX_ROW_COUNT)
		.map(({ title, state, progress }, index) => ({
			// Two clients can hold the same download id.
			id: String(index),
			title: splitReleaseName(title).title,
			value:
				state === "downloading"
					? formatProgress(progress)
					: t(`downloads.states.${state}`),
			progress,
		}));
}

function toStateRows(items: DownloadItem[]): WidgetRow[] {
	const counts = countBy(items, ({ state }) => state);
	return downloadStates
		.filter((state) => counts[state] > 0)
		.map((state) => ({
			id: state,
			title: t(`downloads.states.${state}`),
			value: formatCount(counts[state]),
			progress: counts[state] / items.length,
		}));
}

export function getDownloadQueueContent(
	queues: DownloadQueue[],
	{ hidesTitles }: ContentOptions,
): WidgetContent {
	const isUnfinished = ({ progress }: DownloadItem) => progress < 1;
	const items = queues.flatMap((queue) => queue.items.filter(isUnfinished));
	if (items.length === 0) {
		return {
			headline: t("widgets.queue.idle"),
			caption: t("widgets.queue.empty"),
		};
	}
	const isPaused = queues.every(
		(queue) => queue.isPaused || !queue.items.some(isUnfinished),
	);
	return {
		headline: isPaused
			? t("downloads.states.paused")
			: formatSpeed(sumBy(queues, (queue) => queue.downloadBytesPerSecond)),
		caption: t("widgets.queue.count", { count: items.length }),
		detail: {
			type: "rows",
			rows: hidesTitles ? toStateRows(items) : toItemRows(items),
		},
	};
}
