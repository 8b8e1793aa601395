import { hasCapability } from "@palmrack/api";
import { preferencesAtom } from "@palmrack/state";
import { joinFacts } from "@palmrack/utils";
import { useRouter } from "expo-router";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MainTabBar } from "../../components/navigation/main-tab-bar";
import { Screen } from "../../components/screen/screen";
import { TabBar } from "../../components/screen/tab-bar";
import { useConnectionState } from "../../components/services/connection-state";
import type {
	ConnectionProps,
	ServiceTab,
} from "../../components/services/service-tab";
import { useServiceClient } from "../../hooks/use-connections";
import { VisibilityContext } from "../../hooks/use-is-visible";
import { ServiceMenuButton } from "./service-menu";
import { TabStrip } from "./tab-strip";

/** Mounts a tab when it is first selected, and then keeps its state while it is hidden. */
function TabPanel({
	connection,
	tab,
	isSelected,
}: ConnectionProps & { tab: ServiceTab; isSelected: boolean }) {
	const [isMounted, setIsMounted] = useState(isSelected);
	if (isSelected && !isMounted) {
		setIsMounted(true);
	}
	return (
		<VisibilityContext value={isSelected}>
			<View style={{ flex: 1, display: isSelected ? "flex" : "none" }}>
				{isMounted && <tab.Content connection={connection} />}
			</View>
		</VisibilityContext>
	);
}

interface ServicePageProps extends ConnectionProps {
	/** The tabs of every capability. */
	allTabs: ServiceTab[];
	selectedTabId: string | undefined;
}

export function ServicePage({
	connection,
	allTabs,
	selectedTabId,
}: ServicePageProps) {
	const { t } = useTranslation();
	const router = useRouter();
	const { classicLayout } = useAtomValue(preferencesAtom);
	const client = useServiceClient(connection);
	const state = useConnectionState(connection);
	const tabs = allTabs.filter(
		({ capability, isSupported }) =>
			hasCapability(connection.kind, capability) &&
			(!isSupported || (client && isSupported(client))),
	);
	const selectedTab = tabs.find(({ id }) => id === selectedTabId) ?? tabs[0];
	const tabBarItems = tabs.map(({ id, labelKey, icon, Badge }) => ({
		id,
		icon,
		label: t(labelKey),
		badge: Badge && <Badge connection={connection} />,
	}));
	const tabBarProps = selectedTab &&
		tabs.length > 1 && {
			items: tabBarItems,
			selectedId: selectedTab.id,
			onSelect: (tab: string) => router.setParams({ tab }),
		};
	const navigationProps = classicLayout
		? {
				hasBackButton: false,
				headerAccessory: tabBarProps && <TabStrip {...tabBarProps} />,
				bottomBar: <MainTabBar selectedId={connection.id} />,
			}
		: { bottomBar: tabBarProps && <TabBar {...tabBarProps} /> };
	return (
		<Screen
			{...navigationProps}
			title={connection.name}
			subtitle={joinFacts(selectedTab && t(selectedTab.labelKey), state.label)}
			headerActions={
				<>
					{selectedTab?.HeaderActions && (
						<selectedTab.HeaderActions connection={connection} />
					)}
					<ServiceMenuButton connection={connection} />
				</>
			}
			hasServicesButton={!selectedTab?.hidesServicesButton}
		>
			{tabs.map((tab) => (
				<TabPanel
					key={tab.id}
					connection={connection}
					tab={tab}
					isSelected={tab === selectedTab}
				/>
			))}
		</Screen>
	);
}
