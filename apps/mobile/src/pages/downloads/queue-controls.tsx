import { type DownloadItem, downloadStates } from "@palmrack/models";
import { formatCount, joinFacts } from "@palmrack/utils";
import { compact, countBy, uniq } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { ControlBar, FilterChip } from "../../components/controls/control-bar";
import { SearchField } from "../../components/controls/search-field";
import { CategoryIcon } from "../../primitives/icons";
import type { QueueFilter } from "./queue-filter";

interface QueueControlsProps {
	/** Before filtering. */
	items: DownloadItem[];
	filter: QueueFilter;
	onChange(filter: QueueFilter): void;
}

/** Offers the states and categories that occur in `items`, and always the selected ones. */
export function QueueControls({ items, filter, onChange }: QueueControlsProps) {
	const { t } = useTranslation();
	const countsByState = countBy(items, (item) => item.state);
	const stateOptions = downloadStates
		.filter((state) => state in countsByState || state === filter.state)
		.map((state) => ({
			value: state,
			label: joinFacts(
				t(`downloads.states.${state}`),
				formatCount(countsByState[state] ?? 0),
			),
		}));
	const categories = uniq(
		compact([filter.category, ...items.map((item) => item.category)]),
	).sort();
	return (
		<>
			<SearchField
				placeholder={t("downloads.search")}
				value={filter.searchText}
				onChangeText={(searchText) => onChange({ ...filter, searchText })}
			/>
			<ControlBar>
				<FilterChip<QueueFilter["state"]>
					title={t("common.filter")}
					options={[
						{
							value: "all",
							label: joinFacts(t("common.all"), formatCount(items.length)),
						},
						...stateOptions,
					]}
					value={filter.state}
					onChange={(state) => onChange({ ...filter, state })}
				/>
				{categories.length > 0 && (
					<FilterChip
						title={t("downloads.category")}
						icon={CategoryIcon}
						options={[
							{ value: "", label: t("downloads.allCategories") },
							...categories.map((value) => ({ value, label: value })),
						]}
						value={filter.category}
						onChange={(category) => onChange({ ...filter, category })}
					/>
				)}
			</ControlBar>
		</>
	);
}
