import { enabledConnectionsAtom } from "@palmrack/state";
import { useRouter } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useAddServiceAction } from "../../actions/navigation";
import { useOpenService } from "../../hooks/use-open-service";
import { useSheet } from "../../hooks/use-sheet";
import { Button } from "../../primitives/button";
import { SettingsIcon } from "../../primitives/icons";
import { HStack } from "../../primitives/stack";
import { ActionButton } from "../action-button";
import { Sheet } from "../sheet/sheet";
import { ServiceGrid } from "./service-grid";

export function ServiceSwitcher() {
	const { t } = useTranslation();
	const router = useRouter();
	const { closeSheet } = useSheet();
	const openService = useOpenService();
	const addServiceAction = useAddServiceAction();
	const connections = useAtomValue(enabledConnectionsAtom);
	return (
		<Sheet title={t("navigation.services")}>
			<ServiceGrid
				connections={connections}
				onSelect={({ id }) => {
					closeSheet();
					openService(id);
				}}
			/>
			<HStack isWrapping>
				<Button
					label={t("services.manage")}
					icon={SettingsIcon}
					isFlexible
					onPress={() => router.push("/connections")}
				/>
				<ActionButton action={addServiceAction} isFlexible />
			</HStack>
		</Sheet>
	);
}
