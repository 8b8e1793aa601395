import { recentSearchesAtom } from "@palmrack/state";
import { sumBy } from "es-toolkit";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/empty-state";
import { MissingServicesNotice } from "../../components/resource/missing-services-notice";
import { Row } from "../../components/row";
import { ScrollPage } from "../../components/screen/scroll-page";
import { DividedList, Section } from "../../components/section";
import { Button } from "../../primitives/button";
import { Icon } from "../../primitives/icon";
import { IconButton } from "../../primitives/icon-button";
import { ClockIcon, CloseIcon, SearchIcon } from "../../primitives/icons";
import { refreshAllConnections } from "../../queries/refresh-all";
import { useRuntime } from "../../runtime/runtime-context";
import { RecentlyAdded } from "./recently-added";
import type { LibraryState } from "./use-search-results";

/** What the tab shows while its field is empty. */
export function SearchStart({
	libraries,
	onSelectTerm,
}: {
	libraries: LibraryState[];
	onSelectTerm(term: string): void;
}) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [recentTerms, setRecentTerms] = useAtom(recentSearchesAtom);
	const titleCount = sumBy(libraries, ({ data }) => data?.items.length ?? 0);
	return (
		<ScrollPage onRefresh={() => refreshAllConnections(runtime)}>
			<MissingServicesNotice states={libraries} />
			{recentTerms.length === 0 ? (
				<EmptyState
					icon={SearchIcon}
					title={t("search.startTitle")}
					message={t("search.startMessage", { count: titleCount })}
				/>
			) : (
				<Section
					title={t("search.recent")}
					trailing={
						<Button
							label={t("common.clear")}
							accessibilityLabel={t("search.clearRecent")}
							variant="plain"
							onPress={() => setRecentTerms([])}
						/>
					}
				>
					<DividedList>
						{recentTerms.map((term) => (
							<Row
								key={term}
								title={term}
								leading={<Icon glyph={ClockIcon} size={20} tone="secondary" />}
								trailing={
									<IconButton
										icon={CloseIcon}
										tone="secondary"
										label={t("search.removeRecent", { term })}
										onPress={() =>
											setRecentTerms(
												recentTerms.filter((recentTerm) => recentTerm !== term),
											)
										}
									/>
								}
								onPress={() => onSelectTerm(term)}
							/>
						))}
					</DividedList>
				</Section>
			)}
			<RecentlyAdded libraries={libraries} />
		</ScrollPage>
	);
}
