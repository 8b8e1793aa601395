import { preferencesAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useGoHomeAction } from "../../../actions/navigation";
import { useLocalAction } from "../../../actions/use-local-action";
import { ActionIconButton } from "../../../components/action-button";
import { ServiceSwitcher } from "../../../components/services/service-switcher";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { useSheet } from "../../../hooks/use-sheet";
import { IconButton } from "../../../primitives/icon-button";
import {
	FontSizeIcon,
	PasteIcon,
	ServicesIcon,
} from "../../../primitives/icons";
import { ClipboardSheet } from "./clipboard-sheet";
import { FontSizeSheet } from "./font-size-sheet";

/** Includes Services, because the floating button would cover the key bar. */
export function TerminalHeaderActions({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { classicLayout } = useAtomValue(preferencesAtom);
	const goHomeAction = useGoHomeAction();
	const clipboardAction = useLocalAction({
		label: t("ssh.terminal.clipboard"),
		icon: PasteIcon,
		async perform({ clients }) {
			const terminal = await clients.getSshClient(connection.id).getTerminal();
			openSheet(<ClipboardSheet terminal={terminal} />);
		},
	});
	return (
		<>
			<ActionIconButton action={clipboardAction} />
			<IconButton
				icon={FontSizeIcon}
				label={t("ssh.terminal.fontSize")}
				onPress={() => openSheet(<FontSizeSheet />)}
			/>
			{!classicLayout && (
				<IconButton
					icon={ServicesIcon}
					label={t("navigation.services")}
					accessibilityHint={t("navigation.servicesHint")}
					tone="accent"
					isBold
					onPress={() => openSheet(<ServiceSwitcher />)}
					onLongPress={goHomeAction.run}
				/>
			)}
		</>
	);
}
