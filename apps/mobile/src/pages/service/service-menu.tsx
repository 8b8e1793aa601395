import { getServiceDefinition } from "@palmrack/api";
import { getHealthAtom } from "@palmrack/state";
import { joinFacts } from "@palmrack/utils";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useOpenAlertSettingsAction } from "../../actions/alerts";
import { useOpenWebAppAction } from "../../actions/connections";
import { useFindServicesAction } from "../../actions/discovery";
import {
	useEditConnectionAction,
	useGoHomeAction,
} from "../../actions/navigation";
import { ServiceGlyph } from "../../components/services/service-glyph";
import type { ConnectionProps } from "../../components/services/service-tab";
import { ContextMenu } from "../../components/sheet/context-menu";
import { useSheet } from "../../hooks/use-sheet";
import { IconButton } from "../../primitives/icon-button";
import { MenuIcon } from "../../primitives/icons";

function ServiceMenu({ connection }: ConnectionProps) {
	const { version } = useAtomValue(getHealthAtom(connection.id));
	const groups = [
		[
			useOpenWebAppAction(connection),
			useOpenAlertSettingsAction(connection),
			useEditConnectionAction(connection.id),
			useFindServicesAction(connection),
		],
		[useGoHomeAction()],
	];
	return (
		<ContextMenu
			title={connection.name}
			subtitle={joinFacts(
				getServiceDefinition(connection.kind).displayName,
				version,
			)}
			leading={<ServiceGlyph kind={connection.kind} size={48} />}
			groups={groups}
		/>
	);
}

export function ServiceMenuButton({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	return (
		<IconButton
			icon={MenuIcon}
			label={t("common.moreFor", { title: connection.name })}
			onPress={() => openSheet(<ServiceMenu connection={connection} />)}
		/>
	);
}
