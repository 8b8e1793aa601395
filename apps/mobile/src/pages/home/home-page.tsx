import { connectionsAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useAddServiceAction } from "../../actions/navigation";
import { EmptyState } from "../../components/empty-state";
import { Screen } from "../../components/screen/screen";
import { ScrollPage } from "../../components/screen/scroll-page";
import { ServiceGrid } from "../../components/services/service-grid";
import { useOpenService } from "../../hooks/use-open-service";
import { Card } from "../../primitives/card";
import { ServicesIcon } from "../../primitives/icons";

export function HomePage() {
	const { t } = useTranslation();
	const connections = useAtomValue(connectionsAtom);
	const addServiceAction = useAddServiceAction();
	const openService = useOpenService();
	return (
		<Screen title={t("navigation.home")} hasBackButton={false}>
			{connections.length === 0 ? (
				<EmptyState
					icon={ServicesIcon}
					title={t("services.emptyTitle")}
					message={t("services.emptyMessage")}
					action={addServiceAction}
				/>
			) : (
				<ScrollPage>
					<Card>
						<ServiceGrid
							connections={connections}
							onSelect={({ id }) => openService(id)}
						/>
					</Card>
				</ScrollPage>
			)}
		</Screen>
	);
}
