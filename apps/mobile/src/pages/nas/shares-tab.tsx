import type { NasShare } from "@palmrack/models";
import { normalizeSearchText } from "@palmrack/utils";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../components/controls/search-field";
import { IconTile } from "../../components/icon-tile";
import { ResourceList } from "../../components/resource/resource-list";
import { Row } from "../../components/row";
import type { ConnectionProps } from "../../components/services/service-tab";
import { DirectoryIcon, SearchIcon } from "../../primitives/icons";
import { Text } from "../../primitives/text";
import { getSharesResource } from "../../queries/nas";
import { useResource } from "../../queries/use-resource";
import { UsageBar } from "./usage-bar";

function ShareRow({ share }: { share: NasShare }) {
	return (
		<Row
			title={share.name}
			subtitle={share.comment}
			leading={<IconTile icon={DirectoryIcon} />}
		>
			<UsageBar storage={share} />
		</Row>
	);
}

export function SharesTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const shares = useResource(getSharesResource(connection.id));
	const [searchText, setSearchText] = useState("");
	const searchKey = normalizeSearchText(searchText);
	const items = shares.data?.items ?? [];
	const hasShares = items.length > 0;
	return (
		<ResourceList
			state={shares}
			items={items.filter(({ name, comment = "" }) =>
				normalizeSearchText(`${name} ${comment}`).includes(searchKey),
			)}
			renderItem={(share) => <ShareRow share={share} />}
			shape="square"
			header={
				hasShares && (
					<>
						<SearchField
							placeholder={t("nas.shares.search")}
							value={searchText}
							onChangeText={setSearchText}
						/>
						<Text variant="caption" tone="secondary">
							{t("nas.shares.caption")}
						</Text>
					</>
				)
			}
			empty={
				hasShares
					? {
							icon: SearchIcon,
							title: t("common.noMatches"),
							message: t("common.noMatchesHint"),
						}
					: {
							icon: DirectoryIcon,
							title: t("nas.shares.emptyTitle"),
							message: t("nas.shares.emptyMessage"),
						}
			}
		/>
	);
}
