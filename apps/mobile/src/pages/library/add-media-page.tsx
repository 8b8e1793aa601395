import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounceValue } from "usehooks-ts";
import { SearchField } from "../../components/controls/search-field";
import { LookupRow } from "../../components/library/lookup-row";
import { ResourceList } from "../../components/resource/resource-list";
import { Screen } from "../../components/screen/screen";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { SearchIcon } from "../../primitives/icons";
import {
	getLookupResource,
	LOOKUP_DEBOUNCE_MS,
} from "../../queries/library/items";
import { useResource } from "../../queries/use-resource";

const EMPTY_LIST = { items: [], skippedCount: 0 };

export function AddMediaPage({
	connection,
	initialTerm = "",
}: ConnectionProps & { initialTerm?: string }) {
	const { t } = useTranslation();
	const { mediaType, shape, icon } = useMediaTraits(connection.id);
	const [text, setText] = useState(initialTerm);
	const [term] = useDebounceValue(text.trim(), LOOKUP_DEBOUNCE_MS);
	const hasTerm = term !== "";
	const lookup = useResource(getLookupResource(connection.id, term), {
		isEnabled: hasTerm,
	});
	const hint = t(`library.${mediaType}.lookupHint`);
	return (
		<Screen title={t(`library.${mediaType}.add`)} subtitle={connection.name}>
			<ResourceList
				state={hasTerm ? lookup : { ...lookup, data: EMPTY_LIST }}
				items={lookup.data?.items}
				shape={shape}
				renderItem={(result) => (
					<LookupRow connectionId={connection.id} result={result} />
				)}
				header={
					<SearchField
						autoFocus={initialTerm === ""}
						placeholder={t("library.add.placeholder")}
						value={text}
						onChangeText={setText}
					/>
				}
				empty={
					hasTerm
						? { icon: SearchIcon, title: t("common.noMatches"), message: hint }
						: { icon, title: t("library.add.emptyTitle"), message: hint }
				}
			/>
		</Screen>
	);
}
