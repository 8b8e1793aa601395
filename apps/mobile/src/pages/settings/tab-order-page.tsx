import { preferencesAtom } from "@palmrack/state";
import { union } from "es-toolkit";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../components/icon-tile";
import { useMainTabEntries } from "../../components/navigation/main-tabs";
import { DragHandle, ReorderList } from "../../components/reorder-list";
import { Row } from "../../components/row";
import { Screen } from "../../components/screen/screen";
import { ContextMenu } from "../../components/sheet/context-menu";
import { useSheet } from "../../hooks/use-sheet";
import { Text } from "../../primitives/text";

export function TabOrderPage() {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const [{ tabOrder }, updatePreferences] = useAtom(preferencesAtom);
	const entries = useMainTabEntries();
	return (
		<Screen title={t("settings.tabOrder.title")} hasServicesButton={false}>
			<ReorderList
				items={entries}
				header={<Text tone="secondary">{t("settings.tabOrder.hint")}</Text>}
				// The union keeps the order of services that are not in the bar at the moment.
				onReorder={(items) =>
					updatePreferences({
						tabOrder: union(
							items.map(({ id }) => id),
							tabOrder,
						),
					})
				}
				renderRow={({ label, icon }, moveActions) => (
					<Row
						title={label}
						leading={<IconTile icon={icon} />}
						trailing={<DragHandle title={label} />}
						onOpenMenu={() =>
							openSheet(
								<ContextMenu
									title={label}
									leading={<IconTile icon={icon} />}
									groups={[moveActions]}
								/>,
							)
						}
					/>
				)}
			/>
		</Screen>
	);
}
