import type { NasArray, NasVitals, SshVitals } from "@palmrack/models";
import {
	formatBytes,
	formatDecimalBytes,
	formatDuration,
	formatPercent,
} from "@palmrack/utils";
import { t } from "i18next";
import type { WidgetContent, WidgetDatum } from "../widget-props";
import { computeFraction } from "./fraction";

export interface ServerStats {
	vitals: NasVitals | SshVitals;
	array?: NasArray;
}

function createGauge(
	name: "cpu" | "memory" | "storage",
	used: number,
	total: number,
): WidgetDatum {
	const fraction = computeFraction(used, total);
	return {
		label: t(`widgets.server.${name}`),
		fraction,
		value: formatPercent(fraction),
	};
}

export function getServerStatsContent({
	vitals,
	array,
}: ServerStats): WidgetContent {
	const gauges = [
		createGauge("cpu", vitals.cpuUsage, 1),
		createGauge("memory", vitals.memoryUsedBytes, vitals.memoryTotalBytes),
	];
	// A stopped array reports a size of 0.
	if (array && array.totalBytes > 0) {
		return {
			headline: formatDecimalBytes(array.totalBytes - array.usedBytes),
			caption: t("widgets.server.free"),
			detail: {
				type: "gauges",
				data: [
					...gauges,
					createGauge("storage", array.usedBytes, array.totalBytes),
				],
			},
		};
	}
	const summary =
		"uptimeSeconds" in vitals
			? {
					headline: formatDuration(vitals.uptimeSeconds),
					caption: t("widgets.server.uptime"),
				}
			: {
					headline: formatBytes(vitals.memoryUsedBytes),
					caption: t("widgets.server.memoryUsed"),
				};
	return { ...summary, detail: { type: "gauges", data: gauges } };
}
