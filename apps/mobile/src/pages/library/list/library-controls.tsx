import {
	getLibraryCompleteness,
	type LibraryItem,
	libraryFilters,
	librarySortFields,
} from "@palmrack/models";
import { getLibraryViewAtom } from "@palmrack/state";
import { formatBytes, formatPercent, joinFacts } from "@palmrack/utils";
import { sumBy } from "es-toolkit";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import {
	Chip,
	ControlBar,
	FilterChip,
	SortChip,
} from "../../../components/controls/control-bar";
import { useMediaTraits } from "../../../hooks/use-media-traits";
import { GridIcon, ListIcon } from "../../../primitives/icons";
import { ProgressBar } from "../../../primitives/progress-bar";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";

export function LibraryControls({ connectionId }: { connectionId: string }) {
	const { t } = useTranslation();
	const [view, setView] = useAtom(getLibraryViewAtom(connectionId));
	const nextLayout = view.layout === "grid" ? "list" : "grid";
	return (
		<ControlBar>
			<FilterChip
				title={t("common.filter")}
				options={libraryFilters.map((value) => ({
					value,
					label: t(`library.filters.${value}`),
				}))}
				value={view.filter}
				onChange={(filter) => setView({ ...view, filter })}
			/>
			<SortChip
				options={librarySortFields.map((value) => ({
					value,
					label: t(`library.sortFields.${value}`),
				}))}
				value={view.sort}
				onChange={(sort) => setView({ ...view, sort })}
			/>
			<Chip
				icon={nextLayout === "grid" ? GridIcon : ListIcon}
				accessibilityLabel={t(`library.layouts.${nextLayout}`)}
				onPress={() => setView({ ...view, layout: nextLayout })}
			/>
		</ControlBar>
	);
}

export function LibrarySummary({
	connectionId,
	items,
}: {
	connectionId: string;
	items: LibraryItem[];
}) {
	const { t } = useTranslation();
	const { mediaType } = useMediaTraits(connectionId);
	const { fraction } = getLibraryCompleteness(items);
	const sizeBytes = sumBy(items, (item) => item.sizeBytes ?? 0);
	return (
		<VStack gap={1}>
			<HStack justify="space-between" align="baseline" isWrapping>
				<Text variant="sectionTitle">
					{t(`library.${mediaType}.itemCount`, { count: items.length })}
				</Text>
				<Text tone="secondary" isNumeric>
					{joinFacts(
						formatBytes(sizeBytes),
						fraction !== undefined &&
							t("library.completeness", { percent: formatPercent(fraction) }),
					)}
				</Text>
			</HStack>
			<ProgressBar progress={fraction ?? 0} />
		</VStack>
	);
}
