import type { LibraryTarget } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { ReleaseBrowser } from "../../components/releases/release-browser";
import { Screen } from "../../components/screen/screen";
import type { ConnectionProps } from "../../components/services/service-tab";
import { getLibraryReleaseSource } from "../../queries/library/releases";

interface ReleasesPageProps extends ConnectionProps {
	target: LibraryTarget;
	targetTitle?: string;
}

export function ReleasesPage({
	connection,
	target,
	targetTitle,
}: ReleasesPageProps) {
	const { t } = useTranslation();
	return (
		<Screen title={t("library.manualSearch")} subtitle={targetTitle}>
			<ReleaseBrowser source={getLibraryReleaseSource(connection.id, target)} />
		</Screen>
	);
}
