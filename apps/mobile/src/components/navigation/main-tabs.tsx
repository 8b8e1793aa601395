import { enabledConnectionsAtom, preferencesAtom } from "@palmrack/state";
import { sortBy } from "es-toolkit";
import { type Href, useRouter } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenService } from "../../hooks/use-open-service";
import type { IconGlyph } from "../../primitives/icon";
import {
	ActivityIcon,
	CalendarIcon,
	HomeIcon,
	SearchIcon,
	SettingsIcon,
} from "../../primitives/icons";
import { AttentionBadge } from "../attention/attention-badge";
import type { TabBarItem } from "../screen/tab-bar";
import { serviceAppearances } from "../services/service-glyph";

export type MainTabId =
	"home" | "activity" | "calendar" | "search" | "settings";

const mainTabs: {
	id: MainTabId;
	icon: IconGlyph;
	href: Href;
	badge?: ReactNode;
}[] = [
	{ id: "home", icon: HomeIcon, href: "/" },
	{
		id: "activity",
		icon: ActivityIcon,
		href: "/activity",
		badge: <AttentionBadge />,
	},
	{ id: "calendar", icon: CalendarIcon, href: "/calendar" },
	{ id: "search", icon: SearchIcon, href: "/search" },
	{ id: "settings", icon: SettingsIcon, href: "/settings" },
];

export interface MainTabEntry extends TabBarItem {
	open(): void;
}

/** Returns the entries of the main tab bar in the user's order. The classic layout adds each enabled service. */
export function useMainTabEntries(): MainTabEntry[] {
	const { t } = useTranslation();
	const router = useRouter();
	const openService = useOpenService();
	const { tabOrder, classicLayout } = useAtomValue(preferencesAtom);
	const connections = useAtomValue(enabledConnectionsAtom);
	const tabEntries = mainTabs.map(({ href, ...tab }) => ({
		...tab,
		label: t(`navigation.${tab.id}`),
		open: () =>
			router.canDismiss() ? router.dismissTo(href) : router.navigate(href),
	}));
	const serviceEntries = connections.map(({ id, name, kind }) => ({
		id,
		label: name,
		icon: serviceAppearances[kind].icon,
		open: () => openService(id),
	}));
	const entries: MainTabEntry[] = classicLayout
		? [...tabEntries, ...serviceEntries]
		: tabEntries;
	return sortBy(entries, [
		({ id }) =>
			tabOrder.includes(id) ? tabOrder.indexOf(id) : tabOrder.length,
	]);
}
