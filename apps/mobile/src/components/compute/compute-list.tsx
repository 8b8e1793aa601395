import type { ComputeItem, ComputeType } from "@palmrack/models";
import { normalizeSearchText } from "@palmrack/utils";
import { sortBy, uniq } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ContainerIcon, SearchIcon } from "../../primitives/icons";
import { type ComputeSource, getComputeResource } from "../../queries/compute";
import { useResource } from "../../queries/use-resource";
import { SearchField } from "../controls/search-field";
import { SegmentedControl } from "../controls/segmented-control";
import { Notice } from "../notice";
import { ResourceList } from "../resource/resource-list";
import { ComputeRow } from "./compute-row";
import { ComputeSummary } from "./compute-summary";

type TypeFilter = ComputeType | "all";

interface ComputeListProps {
	source: ComputeSource;
	/** Opens a route that mounts `LogsScreen`. */
	onOpenLogs(containerId: string): void;
}

/** Sorts by name only, so a row stays where it is when its state changes. */
function selectItems(
	items: ComputeItem[],
	typeFilter: TypeFilter,
	searchText: string,
): ComputeItem[] {
	const searchKey = normalizeSearchText(searchText);
	const matchingItems = items
		.filter(({ type }) => typeFilter === "all" || type === typeFilter)
		.filter(({ name, image = "" }) =>
			normalizeSearchText(`${name} ${image}`).includes(searchKey),
		);
	return sortBy(matchingItems, [({ name }) => normalizeSearchText(name)]);
}

/** The containers and VMs of `source`, as a tab's content. */
export function ComputeList({ source, onOpenLogs }: ComputeListProps) {
	const { t } = useTranslation();
	const compute = useResource(getComputeResource(source));
	const [searchText, setSearchText] = useState("");
	const [typeFilter, setTypeFilter] = useState<TypeFilter>("all");
	const items = compute.data?.items ?? [];
	const types = uniq(items.map(({ type }) => type));
	const hasTypeFilter = types.length > 1;
	const header = (
		<>
			{compute.data?.unavailableTypes.map(({ type, cause }) => (
				<Notice
					key={type}
					message={t(`compute.unavailable.${type}.${cause}`)}
				/>
			))}
			{items.length > 0 && (
				<>
					<ComputeSummary items={items} types={types} />
					<SearchField
						placeholder={t("compute.search")}
						value={searchText}
						onChangeText={setSearchText}
					/>
				</>
			)}
			{hasTypeFilter && (
				<SegmentedControl<TypeFilter>
					options={[
						{ value: "all", label: t("common.all") },
						...types.map((type) => ({
							value: type,
							label: t(`compute.types.${type}`),
						})),
					]}
					value={typeFilter}
					onChange={setTypeFilter}
				/>
			)}
		</>
	);
	return (
		<ResourceList
			state={compute}
			items={selectItems(items, hasTypeFilter ? typeFilter : "all", searchText)}
			renderItem={(item) => (
				<ComputeRow source={source} item={item} onOpenLogs={onOpenLogs} />
			)}
			header={header}
			shape="square"
			empty={
				items.length > 0
					? {
							icon: SearchIcon,
							title: t("common.noMatches"),
							message: t("common.noMatchesHint"),
						}
					: {
							icon: ContainerIcon,
							title: t("compute.emptyTitle"),
							message: t("compute.emptyMessage"),
						}
			}
		/>
	);
}
