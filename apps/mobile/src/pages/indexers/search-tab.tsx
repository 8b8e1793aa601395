import { type ReleaseCategory, releaseCategories } from "@palmrack/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip, ControlBar } from "../../components/controls/control-bar";
import { SearchField } from "../../components/controls/search-field";
import { EmptyState } from "../../components/empty-state";
import { ReleaseBrowser } from "../../components/releases/release-browser";
import { ScrollPage } from "../../components/screen/scroll-page";
import type { ConnectionProps } from "../../components/services/service-tab";
import { ManualSearchIcon } from "../../primitives/icons";
import { VStack } from "../../primitives/stack";
import {
	getIndexerReleaseSource,
	type SubmittedSearch,
} from "../../queries/indexers";

/** Searches on submission only, because each search counts against the indexers' quotas. */
export function SearchTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const [text, setText] = useState("");
	const [selectedCategory, setSelectedCategory] = useState<ReleaseCategory>();
	const [search, setSearch] = useState<SubmittedSearch>();

	const submitSearch = (category: ReleaseCategory | undefined) => {
		const term = text.trim();
		setSelectedCategory(category);
		setSearch(term ? { term, category, submittedAt: Date.now() } : undefined);
	};

	const searchControls = (
		<VStack gap={1.5}>
			<SearchField
				placeholder={t("indexers.searchPlaceholder")}
				value={text}
				onChangeText={setText}
				onSubmitEditing={() => submitSearch(selectedCategory)}
			/>
			<ControlBar>
				{[undefined, ...releaseCategories].map((category) => (
					<Chip
						key={category ?? "all"}
						label={t(
							category ? `indexers.categories.${category}` : "common.all",
						)}
						isSelected={category === selectedCategory}
						onPress={() => submitSearch(category)}
					/>
				))}
			</ControlBar>
		</VStack>
	);

	if (search) {
		return (
			<ReleaseBrowser
				key={search.submittedAt}
				source={getIndexerReleaseSource(connection.id, search)}
				header={searchControls}
			/>
		);
	}
	return (
		<ScrollPage>
			{searchControls}
			<EmptyState
				icon={ManualSearchIcon}
				title={t("indexers.searchTitle")}
				message={t("indexers.searchMessage")}
			/>
		</ScrollPage>
	);
}
