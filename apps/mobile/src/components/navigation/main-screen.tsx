import { useTranslation } from "react-i18next";
import { Screen, type ScreenProps } from "../screen/screen";
import { MainTabBar } from "./main-tab-bar";
import type { MainTabId } from "./main-tabs";

/** The `Screen` of a main tab. */
export function MainScreen({
	tabId,
	...props
}: { tabId: MainTabId } & Omit<ScreenProps, "title">) {
	const { t } = useTranslation();
	return (
		<Screen
			title={t(`navigation.${tabId}`)}
			hasBackButton={false}
			bottomBar={<MainTabBar selectedId={tabId} />}
			{...props}
		/>
	);
}
