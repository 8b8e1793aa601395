import { connectionsAtom, dashboardAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MainScreen } from "../../components/navigation/main-screen";
import { Button } from "../../primitives/button";
import { IconButton } from "../../primitives/icon-button";
import { EditIcon } from "../../primitives/icons";
import { DiscoveryOffer } from "./discovery-offer";
import { EditBar } from "./edit-bar";
import { FirstRun } from "./first-run";
import { PageDots } from "./page-dots";
import { Pager } from "./pager";

export function HomePage() {
	const { t } = useTranslation();
	const hasConnections = useAtomValue(connectionsAtom).length > 0;
	const dashboard = useAtomValue(dashboardAtom);
	const [selectedIndex, setSelectedIndex] = useState(0);
	const [isEditing, setIsEditing] = useState(false);
	const page = dashboard[selectedIndex] ?? dashboard.at(-1);
	if (!hasConnections || !page) {
		return (
			<MainScreen tabId="home">
				<FirstRun />
			</MainScreen>
		);
	}
	return (
		<MainScreen
			tabId="home"
			headerAccessory={<DiscoveryOffer />}
			headerActions={
				<>
					<PageDots
						pageCount={dashboard.length}
						pageIndex={dashboard.indexOf(page)}
						onSelect={setSelectedIndex}
					/>
					{isEditing ? (
						<Button
							label={t("common.done")}
							variant="plain"
							onPress={() => setIsEditing(false)}
						/>
					) : (
						<IconButton
							icon={EditIcon}
							label={t("home.edit")}
							onPress={() => setIsEditing(true)}
						/>
					)}
				</>
			}
			{...(isEditing && {
				hasServicesButton: false,
				bottomBar: (
					<EditBar
						onDone={() => setIsEditing(false)}
						page={page}
						onSelectPage={setSelectedIndex}
					/>
				),
			})}
		>
			<Pager
				dashboard={dashboard}
				currentPage={page}
				isEditing={isEditing}
				onStartEditing={() => setIsEditing(true)}
				onSelectPage={setSelectedIndex}
			/>
		</MainScreen>
	);
}
