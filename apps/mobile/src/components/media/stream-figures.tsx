import { type Stream, summarizeStreams } from "@palmrack/models";
import { formatBitrate, formatCount } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { FigureRow } from "../facts";

export function StreamFigures({ streams }: { streams: Stream[] }) {
	const { t } = useTranslation();
	const { streamCount, transcodeCount, bitsPerSecond } =
		summarizeStreams(streams);
	return (
		<FigureRow
			figures={[
				{
					label: t("media.resources.metrics.streamCount"),
					value: formatCount(streamCount),
				},
				{
					label: t("media.streams.transcoding"),
					value: formatCount(transcodeCount),
				},
				{
					label: t("media.resources.metrics.bitsPerSecond"),
					value: formatBitrate(bitsPerSecond),
				},
			]}
		/>
	);
}
