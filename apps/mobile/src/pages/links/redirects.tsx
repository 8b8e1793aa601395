import { hasCapability } from "@palmrack/api";
import type { Connection } from "@palmrack/models";
import { type Href, useFocusEffect, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/screen/screen";
import { ScrollPage } from "../../components/screen/scroll-page";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useConnectionsWith } from "../../hooks/use-connections";
import type { ShortcutId } from "../../runtime/link-routing";

/** Unlike `Redirect`, it returns to a screen that is already open instead of stacking a second one. */
function DismissTo({ href }: { href: Href }) {
	const { t } = useTranslation();
	const router = useRouter();
	useFocusEffect(() => router.dismissTo(href));
	// This screen stays, with its Back button, when the user keeps an unsaved form below it.
	return (
		<Screen title={t("common.appName")} hasServicesButton={false}>
			<ScrollPage />
		</Screen>
	);
}

export function getServiceHref(
	connectionId: string,
	tab: string | undefined,
): Href {
	return {
		pathname: "/services/[connectionId]",
		params: { connectionId, tab },
	};
}

/** Returns `tab` of the only connection, and otherwise the Activity section that combines them. */
function getOverviewHref(
	[connection, ...otherConnections]: Connection[],
	tab: string,
	sectionId: string,
): Href {
	return connection && otherConnections.length === 0
		? getServiceHref(connection.id, tab)
		: { pathname: "/activity/[sectionId]", params: { sectionId } };
}

export function ShortcutRedirect({
	id,
	term,
}: {
	id: ShortcutId;
	term?: string;
}) {
	const hrefs: Record<ShortcutId, Href> = {
		search: { pathname: "/search", params: { term } },
		downloads: getOverviewHref(
			useConnectionsWith("downloads"),
			"queue",
			"downloads",
		),
		upcoming: "/calendar",
		requests: getOverviewHref(
			useConnectionsWith("mediaRequests"),
			"pending",
			"requests",
		),
	};
	return <DismissTo href={hrefs[id]} />;
}

export function ServiceRedirect({
	connection,
	tab,
}: ConnectionProps & { tab?: string }) {
	// The terminal is also the fallback for an unknown tab, and it opens a shell when it mounts.
	const safeTab = hasCapability(connection.kind, "shell") ? "processes" : tab;
	return <DismissTo href={getServiceHref(connection.id, safeTab)} />;
}
