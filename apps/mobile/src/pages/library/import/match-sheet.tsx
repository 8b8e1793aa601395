import {
	type ImportMatch,
	type LibraryItem,
	searchLibraryItems,
} from "@palmrack/models";
import { xor } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip, ControlBar } from "../../../components/controls/control-bar";
import { OptionRow } from "../../../components/controls/option-row";
import { SearchField } from "../../../components/controls/search-field";
import { GroupOptions } from "../../../components/library/group-options";
import { LibraryRowArtwork } from "../../../components/library/library-artwork";
import { ResourceView } from "../../../components/resource/resource-view";
import { Row } from "../../../components/row";
import { DividedList } from "../../../components/section";
import { Sheet } from "../../../components/sheet/sheet";
import { useMediaTraits } from "../../../hooks/use-media-traits";
import { useSheet } from "../../../hooks/use-sheet";
import { getGroupTitle } from "../../../labels/library";
import { Button } from "../../../primitives/button";
import { EditIcon } from "../../../primitives/icons";
import { Text } from "../../../primitives/text";
import {
	getLibraryEntriesResource,
	getLibraryItemsResource,
} from "../../../queries/library/items";
import { useResource } from "../../../queries/use-resource";

const MAX_ITEM_OPTION_COUNT = 6;

function ItemOptions({
	connectionId,
	onSelect,
}: {
	connectionId: string;
	onSelect(item: LibraryItem): void;
}) {
	const { t } = useTranslation();
	const { mediaType } = useMediaTraits(connectionId);
	const library = useResource(getLibraryItemsResource(connectionId));
	const [term, setTerm] = useState("");
	const matches = searchLibraryItems(library.data?.items ?? [], term).slice(
		0,
		MAX_ITEM_OPTION_COUNT,
	);
	return (
		<>
			<SearchField
				placeholder={t(`library.${mediaType}.search`)}
				value={term}
				onChangeText={setTerm}
			/>
			<ResourceView state={library}>
				{() => (
					<DividedList>
						{matches.length === 0 && (
							<Text tone="secondary">{t("library.import.noTitle")}</Text>
						)}
						{matches.map((item) => (
							<Row
								key={item.id}
								title={item.title}
								subtitle={item.year?.toString()}
								leading={
									<LibraryRowArtwork
										connectionId={connectionId}
										artwork={item.poster}
									/>
								}
								onPress={() => onSelect(item)}
							/>
						))}
					</DividedList>
				)}
			</ResourceView>
		</>
	);
}

interface EntryOptionsProps {
	connectionId: string;
	itemId: string;
	groupId: string;
	onSelect(entries: ImportMatch["entries"]): void;
}

/** Several entries can be chosen, because one file can hold a double episode. */
function EntryOptions({
	connectionId,
	itemId,
	groupId,
	onSelect,
}: EntryOptionsProps) {
	const { t } = useTranslation();
	const entries = useResource(
		getLibraryEntriesResource(connectionId, itemId, groupId),
	);
	const [selectedIds, setSelectedIds] = useState<string[]>([]);
	return (
		<ResourceView state={entries}>
			{({ items }) => (
				<>
					<View>
						{items.map(({ id, number, title, file }) => (
							<OptionRow
								key={id}
								type="checkbox"
								label={`${number}. ${title}`}
								description={file && t("library.import.replacesFile")}
								isSelected={selectedIds.includes(id)}
								onPress={() => setSelectedIds(xor(selectedIds, [id]))}
							/>
						))}
					</View>
					<Button
						label={t("common.done")}
						variant="primary"
						isDisabled={selectedIds.length === 0}
						onPress={() =>
							onSelect(items.filter(({ id }) => selectedIds.includes(id)))
						}
					/>
				</>
			)}
		</ResourceView>
	);
}

interface MatchSheetProps {
	connectionId: string;
	fileName: string;
	/** The item and group to start in. */
	initialMatch: ImportMatch | undefined;
	onChange(match: ImportMatch): void;
}

/** Asks for the item, then its group, then the entries that a file holds. */
export function MatchSheet({
	connectionId,
	fileName,
	initialMatch,
	onChange,
}: MatchSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { hasGroups } = useMediaTraits(connectionId);
	const [{ item, group }, setDraft] = useState<Partial<ImportMatch>>(
		hasGroups ? { ...initialMatch } : {},
	);
	const submitMatch = (match: ImportMatch) => {
		closeSheet();
		onChange(match);
	};
	const selectItem = (selectedItem: LibraryItem) =>
		hasGroups
			? setDraft({ item: selectedItem })
			: submitMatch({ item: selectedItem, entries: [] });
	return (
		<Sheet title={t("library.import.chooseMatch")} subtitle={fileName}>
			{item ? (
				<ControlBar>
					<Chip
						icon={EditIcon}
						label={item.title}
						onPress={() => setDraft({})}
					/>
					{group && (
						<Chip
							icon={EditIcon}
							label={getGroupTitle(group)}
							onPress={() => setDraft({ item })}
						/>
					)}
				</ControlBar>
			) : (
				<ItemOptions connectionId={connectionId} onSelect={selectItem} />
			)}
			{item && !group && (
				<GroupOptions
					connectionId={connectionId}
					itemId={item.id}
					onSelect={(selectedGroup) => setDraft({ item, group: selectedGroup })}
				/>
			)}
			{item && group && (
				<EntryOptions
					connectionId={connectionId}
					itemId={item.id}
					groupId={group.id}
					onSelect={(entries) => submitMatch({ item, group, entries })}
				/>
			)}
		</Sheet>
	);
}
