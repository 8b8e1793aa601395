import { useTranslation } from "react-i18next";
import { useSheet } from "../../hooks/use-sheet";
import { MoreIcon } from "../../primitives/icons";
import { IconTile } from "../icon-tile";
import { Row } from "../row";
import { TabBar } from "../screen/tab-bar";
import { DividedList } from "../section";
import { Sheet } from "../sheet/sheet";
import { type MainTabEntry, useMainTabEntries } from "./main-tabs";

const MAX_TAB_COUNT = 5;
const MORE_TAB_ID = "more";

function MoreSheet({ entries }: { entries: MainTabEntry[] }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const openEntry = (entry: MainTabEntry) => {
		closeSheet();
		entry.open();
	};
	return (
		<Sheet title={t("common.more")}>
			<DividedList>
				{entries.map((entry) => (
					<Row
						key={entry.id}
						title={entry.label}
						leading={<IconTile icon={entry.icon} />}
						trailing={entry.badge}
						onPress={() => openEntry(entry)}
					/>
				))}
			</DividedList>
		</Sheet>
	);
}

/** `selectedId` is a main tab's id or, in the classic layout, a connection's. */
export function MainTabBar({ selectedId }: { selectedId: string }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const entries = useMainTabEntries();
	const moreEntry = {
		id: MORE_TAB_ID,
		label: t("common.more"),
		icon: MoreIcon,
		open: () =>
			openSheet(<MoreSheet entries={entries.slice(MAX_TAB_COUNT - 1)} />),
	};
	const items =
		entries.length > MAX_TAB_COUNT
			? [...entries.slice(0, MAX_TAB_COUNT - 1), moreEntry]
			: entries;
	const selectItem = (itemId: string) => {
		if (itemId !== selectedId) {
			items.find(({ id }) => id === itemId)?.open();
		}
	};
	return (
		<TabBar
			items={items}
			selectedId={
				items.some(({ id }) => id === selectedId) ? selectedId : MORE_TAB_ID
			}
			onSelect={selectItem}
		/>
	);
}
