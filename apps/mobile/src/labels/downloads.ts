import type { DownloadItem, DownloadState } from "@palmrack/models";
import { formatBytes, formatPercent } from "@palmrack/utils";
import { t } from "i18next";
import type { Tone } from "../theme/colors";

const MAX_UNFINISHED_PROGRESS = 0.99;

export const downloadStateTones: Record<DownloadState, Tone> = {
	downloading: "accent",
	queued: "secondary",
	stalled: "warning",
	processing: "accent",
	seeding: "success",
	paused: "secondary",
	completed: "secondary",
	failed: "error",
};

/** Never rounds an unfinished download up to 100%. */
export function formatProgress(progress: number): string {
	return formatPercent(
		progress < 1 ? Math.min(progress, MAX_UNFINISHED_PROGRESS) : 1,
	);
}

/** Returns "62% of 18 GB", only the size at 0% and 100%, or undefined while the size is unknown. */
export function describeProgress({
	progress,
	sizeBytes,
}: Pick<DownloadItem, "progress" | "sizeBytes">): string | undefined {
	if (sizeBytes === undefined) {
		return undefined;
	}
	const size = formatBytes(sizeBytes);
	return progress > 0 && progress < 1
		? t("downloads.progressOfSize", { percent: formatProgress(progress), size })
		: size;
}
