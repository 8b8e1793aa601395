import {
	countReleaseFilters,
	type Release,
	releaseSortFields,
} from "@palmrack/models";
import { getReleaseFiltersAtom, getReleaseSortAtom } from "@palmrack/state";
import { joinFacts } from "@palmrack/utils";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { useSheet } from "../../hooks/use-sheet";
import { FilterIcon } from "../../primitives/icons";
import { Text } from "../../primitives/text";
import { Chip, ControlBar, SortChip } from "../controls/control-bar";
import { ReleaseFilterSheet } from "./release-filter-sheet";

interface ReleaseControlsProps {
	connectionId: string;
	/** Before filtering. */
	releases: Release[];
	visibleCount: number;
}

export function ReleaseControls({
	connectionId,
	releases,
	visibleCount,
}: ReleaseControlsProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const [filters, setFilters] = useAtom(getReleaseFiltersAtom(connectionId));
	const [sort, setSort] = useAtom(getReleaseSortAtom(connectionId));
	const filterCount = countReleaseFilters(filters);
	return (
		<>
			<ControlBar>
				<Chip
					label={joinFacts(t("common.filter"), filterCount)}
					icon={FilterIcon}
					isSelected={filterCount > 0}
					onPress={() =>
						openSheet(
							<ReleaseFilterSheet
								releases={releases}
								filters={filters}
								onChange={setFilters}
							/>,
						)
					}
				/>
				<SortChip
					options={releaseSortFields.map((field) => ({
						value: field,
						label: t(`releases.sortFields.${field}`),
					}))}
					value={{
						key: sort.field,
						direction: sort.isDescending ? "descending" : "ascending",
					}}
					onChange={({ key, direction }) =>
						setSort({ field: key, isDescending: direction === "descending" })
					}
				/>
				{releases.some((release) => release.isRejected) && (
					<Chip
						label={t("releases.hideRejected")}
						isSelected={filters.isRejectedHidden}
						onPress={() =>
							setFilters({
								...filters,
								isRejectedHidden: !filters.isRejectedHidden,
							})
						}
					/>
				)}
			</ControlBar>
			<Text variant="caption" tone="secondary" aria-live="polite">
				{t(
					visibleCount === releases.length
						? "releases.count"
						: "releases.filteredCount",
					{ count: releases.length, visibleCount },
				)}
			</Text>
		</>
	);
}
