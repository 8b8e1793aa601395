import type { LibraryMatch, LookupMatch } from "@palmrack/models";
import { compact } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "../../components/empty-state";
import { LibraryItemRow } from "../../components/library/item-cells";
import { LookupRow } from "../../components/library/lookup-row";
import { CombinedList } from "../../components/resource/combined-list";
import { ListSkeleton } from "../../components/resource/list-skeleton";
import { useConnection } from "../../hooks/use-connections";
import { Button } from "../../primitives/button";
import { SearchIcon } from "../../primitives/icons";
import { Text } from "../../primitives/text";
import { type LibraryState, useSearchResults } from "./use-search-results";

/** Small enough to keep the lookup results a short scroll away. */
const INITIAL_MATCH_LIMIT = 8;
const MATCH_PAGE_SIZE = 50;

type ResultRow = { id: string } & (
	| { type: "heading"; title: string }
	| ({ type: "match" } & LibraryMatch)
	| { type: "more"; hiddenCount: number }
	| ({ type: "lookup" } & LookupMatch)
);

function ResultCell({
	row,
	onShowMore,
}: {
	row: ResultRow;
	onShowMore(): void;
}) {
	const { t } = useTranslation();
	const sourceName = useConnection(
		"connectionId" in row ? row.connectionId : undefined,
	)?.name;
	switch (row.type) {
		case "heading":
			return (
				<Text variant="sectionTitle" role="heading" style={styles.heading}>
					{row.title}
				</Text>
			);
		case "match":
			return (
				<LibraryItemRow
					connectionId={row.connectionId}
					item={row.item}
					sourceName={sourceName}
				/>
			);
		case "more":
			return (
				<Button
					label={t("search.showMore", { hiddenCount: row.hiddenCount })}
					onPress={onShowMore}
				/>
			);
		case "lookup":
			return (
				<LookupRow
					connectionId={row.connectionId}
					result={row.result}
					sourceName={sourceName}
				/>
			);
	}
}

export function SearchResults({
	libraries,
	term,
}: {
	libraries: LibraryState[];
	term: string;
}) {
	const { t } = useTranslation();
	const [expansion, setExpansion] = useState<{
		term: string;
		matchLimit: number;
	}>();
	const matchLimit =
		expansion?.term === term ? expansion.matchLimit : INITIAL_MATCH_LIMIT;
	const { matches, totalCount, lookupMatches, isLookupPending, states } =
		useSearchResults(libraries, term, matchLimit);
	const hiddenCount = totalCount - matches.length;
	const rows = compact<ResultRow | false>([
		matches.length > 0 && {
			type: "heading",
			id: "library-heading",
			title: t("search.inLibrary"),
		},
		...matches.map(
			(match): ResultRow => ({
				type: "match",
				id: `match/${match.connectionId}/${match.item.id}`,
				...match,
			}),
		),
		hiddenCount > 0 && { type: "more", id: "more", hiddenCount },
		(lookupMatches.length > 0 || isLookupPending) && {
			type: "heading",
			id: "lookup-heading",
			title: t("search.notInLibrary"),
		},
		...lookupMatches.map(
			(match): ResultRow => ({
				type: "lookup",
				id: `lookup/${match.connectionId}/${match.result.id}`,
				...match,
			}),
		),
	]);
	const showMore = () =>
		setExpansion({ term, matchLimit: matchLimit + MATCH_PAGE_SIZE });
	return (
		<CombinedList
			scrollResetKey={term}
			states={states}
			data={rows}
			getItemType={(row) => row.type}
			renderItem={({ item }) => <ResultCell row={item} onShowMore={showMore} />}
			ListFooterComponent={
				isLookupPending ? (
					<ListSkeleton rowCount={2} shape="poster" />
				) : undefined
			}
			ListEmptyComponent={
				<EmptyState
					icon={SearchIcon}
					title={t("common.noMatches")}
					message={t("search.noMatchesMessage")}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	heading: { paddingTop: theme.spacing(2) },
}));
