import type { CollectionLibrary } from "@palmrack/models";
import { formatBytes, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useScanLibraryAction } from "../../actions/media";
import { ActionIconButton } from "../../components/action-button";
import { IconTile } from "../../components/icon-tile";
import { Row } from "../../components/row";
import { StatusBadge } from "../../primitives/badge";
import {
	DirectoryIcon,
	MovieIcon,
	MusicIcon,
	SeriesIcon,
} from "../../primitives/icons";

const ICONS_BY_TYPE = {
	movies: MovieIcon,
	series: SeriesIcon,
	music: MusicIcon,
	other: DirectoryIcon,
};

interface LibraryRowProps {
	connectionId: string;
	library: CollectionLibrary;
	canScan: boolean;
}

export function LibraryRow({
	connectionId,
	library,
	canScan,
}: LibraryRowProps) {
	const { t } = useTranslation();
	const scanAction = useScanLibraryAction(connectionId, library);
	const { name, type, itemCount, groupCount, sizeBytes, isScanning } = library;
	const subtitle = joinFacts(
		groupCount &&
			t(
				type === "music"
					? "media.collection.albumCount"
					: "media.collection.seriesCount",
				{ count: groupCount },
			),
		t(`media.collection.itemCounts.${type}`, { count: itemCount }),
		sizeBytes && formatBytes(sizeBytes),
	);
	return (
		<Row
			title={name}
			subtitle={subtitle}
			leading={<IconTile icon={ICONS_BY_TYPE[type]} />}
			trailing={
				isScanning ? (
					<StatusBadge label={t("media.collection.scanning")} tone="accent" />
				) : (
					canScan && <ActionIconButton action={scanAction} tone="secondary" />
				)
			}
		/>
	);
}
