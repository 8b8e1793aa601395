import type { TranscodeFile, TranscodeFileFilter } from "@palmrack/models";
import { formatBytes, joinFacts } from "@palmrack/utils";
import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../components/controls/segmented-control";
import { IconTile } from "../../components/icon-tile";
import { ResourceList } from "../../components/resource/resource-list";
import { Row } from "../../components/row";
import type { ConnectionProps } from "../../components/services/service-tab";
import {
	ErrorIcon,
	HealthIcon,
	MovieIcon,
	SuccessIcon,
} from "../../primitives/icons";
import { Text } from "../../primitives/text";
import { getTranscodeFilesResource } from "../../queries/transcodes";
import { usePagedResource } from "../../queries/use-paged-resource";
import { formatMediaProperty } from "./format-media-property";

const FILTERS: TranscodeFileFilter[] = ["queued", "failed", "unhealthy"];

const FILTER_GLYPHS = {
	queued: { icon: MovieIcon, tone: "accent" },
	failed: { icon: ErrorIcon, tone: "error" },
	unhealthy: { icon: HealthIcon, tone: "warning" },
} as const;

function FileRow({
	file,
	filter,
}: {
	file: TranscodeFile;
	filter: TranscodeFileFilter;
}) {
	const properties = compact([file.codec, file.resolution, file.container]).map(
		formatMediaProperty,
	);
	return (
		<Row
			title={file.fileName}
			subtitle={joinFacts(
				...properties,
				file.sizeBytes && formatBytes(file.sizeBytes),
			)}
			leading={<IconTile {...FILTER_GLYPHS[filter]} />}
		/>
	);
}

export function FilesTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const [filter, setFilter] = useState<TranscodeFileFilter>("queued");
	const files = usePagedResource(
		getTranscodeFilesResource(connection.id, filter),
	);
	const totalCount = files.data?.totalCount ?? 0;
	return (
		<ResourceList
			state={files}
			items={files.data?.items}
			renderItem={(file) => <FileRow file={file} filter={filter} />}
			shape="square"
			header={
				<>
					<SegmentedControl<TranscodeFileFilter>
						options={FILTERS.map((value) => ({
							value,
							label: t(`transcodes.files.filters.${value}`),
						}))}
						value={filter}
						onChange={setFilter}
					/>
					{totalCount > 0 && (
						<Text variant="label" tone="secondary">
							{t("transcodes.files.count", { count: totalCount })}
						</Text>
					)}
				</>
			}
			empty={{
				icon: SuccessIcon,
				title: t(`transcodes.files.empty.${filter}.title`),
				message: t(`transcodes.files.empty.${filter}.message`),
			}}
		/>
	);
}
