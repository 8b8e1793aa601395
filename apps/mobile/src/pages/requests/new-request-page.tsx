import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounceValue } from "usehooks-ts";
import { SearchField } from "../../components/controls/search-field";
import { ResourceList } from "../../components/resource/resource-list";
import { Screen } from "../../components/screen/screen";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useSheet } from "../../hooks/use-sheet";
import { SearchIcon } from "../../primitives/icons";
import { getRequestSearchResource } from "../../queries/media-requests";
import { useResource } from "../../queries/use-resource";
import { CandidateRow } from "./candidate-row";
import { CreateRequestSheet } from "./create-request-sheet";

const SEARCH_DEBOUNCE_MS = 350;

export function NewRequestPage({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const [searchText, setSearchText] = useState("");
	const [term] = useDebounceValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
	const results = useResource(getRequestSearchResource(connection.id, term));
	return (
		<Screen title={t("requests.new")} subtitle={connection.name}>
			<ResourceList
				state={results}
				items={results.data?.items}
				shape="poster"
				header={
					<SearchField
						placeholder={t("requests.searchPlaceholder")}
						value={searchText}
						onChangeText={setSearchText}
						autoFocus
					/>
				}
				renderItem={(candidate) => (
					<CandidateRow
						connectionId={connection.id}
						candidate={candidate}
						onPress={() =>
							openSheet(
								<CreateRequestSheet
									connectionId={connection.id}
									candidate={candidate}
								/>,
							)
						}
					/>
				)}
				empty={{
					icon: SearchIcon,
					title: t(term ? "common.noMatches" : "requests.searchTitle"),
					message: t(
						term ? "requests.noMatchesMessage" : "requests.searchMessage",
					),
				}}
			/>
		</Screen>
	);
}
