import { serviceDefinitions } from "@palmrack/api";
import { serviceCategories } from "@palmrack/models";
import { normalizeSearchText } from "@palmrack/utils";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/controls/search-field";
import { EmptyState } from "../../components/empty-state";
import { Row } from "../../components/row";
import { Screen } from "../../components/screen/screen";
import { ScrollPage } from "../../components/screen/scroll-page";
import { RowGroup, Section } from "../../components/section";
import { ServiceGlyph } from "../../components/services/service-glyph";
import { SearchIcon } from "../../primitives/icons";

export function PickerPage() {
	const { t } = useTranslation();
	const router = useRouter();
	const [searchText, setSearchText] = useState("");
	const matches = serviceDefinitions.filter(({ kind, displayName }) =>
		normalizeSearchText(
			`${displayName} ${t(`kinds.${kind}.description`)}`,
		).includes(normalizeSearchText(searchText)),
	);
	const categories = serviceCategories.filter((category) =>
		matches.some((definition) => definition.category === category),
	);
	return (
		<Screen title={t("services.add")} hasServicesButton={false}>
			<ScrollPage>
				<SearchField
					placeholder={t("services.search")}
					value={searchText}
					onChangeText={setSearchText}
				/>
				{matches.length === 0 && (
					<EmptyState
						icon={SearchIcon}
						title={t("common.noMatches")}
						message={t("common.noMatchesHint")}
					/>
				)}
				{categories.map((category) => (
					<Section key={category} title={t(`services.categories.${category}`)}>
						<RowGroup>
							{matches
								.filter((definition) => definition.category === category)
								.map(({ kind, displayName }) => (
									<Row
										key={kind}
										title={displayName}
										subtitle={t(`kinds.${kind}.description`)}
										leading={<ServiceGlyph kind={kind} size={44} />}
										hasChevron
										onPress={() =>
											router.push({
												pathname: "/connections/new/[kind]",
												params: { kind },
											})
										}
									/>
								))}
						</RowGroup>
					</Section>
				))}
			</ScrollPage>
		</Screen>
	);
}
