import { addRecentSearchAtom } from "@palmrack/state";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SearchField } from "../../components/controls/search-field";
import { NoLibraries } from "../../components/library/no-libraries";
import { MainScreen } from "../../components/navigation/main-screen";
import { useConnectionsWith } from "../../hooks/use-connections";
import { useIsVisible } from "../../hooks/use-is-visible";
import { SearchIcon } from "../../primitives/icons";
import { getLibraryItemsResource } from "../../queries/library/items";
import { useResources } from "../../queries/use-resource";
import { SearchResults } from "./search-results";
import { SearchStart } from "./search-start";

type SearchParams = { term?: string };

/** Moves the `term` route parameter into the field, so that the same link also works a second time. */
function useSearchText() {
	// `router.setParams` throws while this is the first screen to mount.
	const navigation = useNavigation<{ setParams(params: SearchParams): void }>();
	const { term } = useLocalSearchParams<SearchParams>();
	const [text, setText] = useState(term ?? "");
	useEffect(() => {
		if (term !== undefined) {
			setText(term);
			navigation.setParams({ term: undefined });
		}
	}, [term, navigation]);
	return [text, setText] as const;
}

export function SearchPage() {
	const { t } = useTranslation();
	const [text, setText] = useSearchText();
	const addRecentSearch = useSetAtom(addRecentSearchAtom);
	const isVisible = useIsVisible();
	const connections = useConnectionsWith("library");
	const libraries = useResources(
		connections.map(({ id }) => getLibraryItemsResource(id)),
	);
	const term = text.trim();

	// Results appear while typing, so most searches end by opening one, and are never submitted.
	useEffect(() => {
		if (!isVisible) {
			addRecentSearch(term);
		}
	}, [isVisible, term, addRecentSearch]);

	if (connections.length === 0) {
		return (
			<MainScreen tabId="search">
				<NoLibraries
					icon={SearchIcon}
					message={t("search.noLibrariesMessage")}
				/>
			</MainScreen>
		);
	}
	const searchField = (
		<View style={styles.field}>
			<SearchField
				placeholder={t("search.placeholder")}
				value={text}
				onChangeText={setText}
				onSubmitEditing={() => addRecentSearch(term)}
			/>
		</View>
	);
	return (
		<MainScreen tabId="search" headerAccessory={searchField}>
			{term === "" ? (
				<SearchStart libraries={libraries} onSelectTerm={setText} />
			) : (
				<SearchResults libraries={libraries} term={term} />
			)}
		</MainScreen>
	);
}

const styles = StyleSheet.create((theme) => ({
	field: {
		alignSelf: "center",
		width: "100%",
		maxWidth: theme.layout.contentMaxWidth + theme.spacing(4),
		paddingHorizontal: theme.spacing(2),
		paddingBottom: theme.spacing(1.5),
	},
}));
