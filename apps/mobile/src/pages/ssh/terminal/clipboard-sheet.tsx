import type { RemoteTerminal } from "@palmrack/api";
import { useTranslation } from "react-i18next";
import type { Action } from "../../../actions/action";
import { useLocalAction } from "../../../actions/use-local-action";
import { ActionButton } from "../../../components/action-button";
import { Sheet } from "../../../components/sheet/sheet";
import { useSheet } from "../../../hooks/use-sheet";
import { Card } from "../../../primitives/card";
import { CopyIcon, PasteIcon } from "../../../primitives/icons";
import { HStack, VStack } from "../../../primitives/stack";
import { showSuccessToast } from "../../../primitives/toast";
import { SelectableText } from "./selectable-text";

function useCopyAction(label: string, readText: () => string): Action {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	return useLocalAction({
		label,
		icon: CopyIcon,
		async perform({ dependencies }) {
			await dependencies.clipboard.setText(readText());
			showSuccessToast(t("common.copied"));
			closeSheet();
		},
	});
}

export function ClipboardSheet({
	terminal: { emulator },
}: {
	terminal: RemoteTerminal;
}) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const screenText = emulator.readScreenText();
	const copyScreenAction = useCopyAction(
		t("ssh.terminal.copyScreen"),
		() => screenText,
	);
	const copyAllAction = useCopyAction(t("ssh.terminal.copyAll"), () =>
		emulator.readAllText(),
	);
	const pasteAction = useLocalAction({
		label: t("ssh.terminal.paste"),
		icon: PasteIcon,
		async perform({ dependencies }) {
			emulator.pasteText(await dependencies.clipboard.getText());
			closeSheet();
		},
	});
	return (
		<Sheet
			title={t("ssh.terminal.clipboard")}
			subtitle={t("ssh.terminal.clipboardHint")}
		>
			<VStack gap={1}>
				<ActionButton action={pasteAction} variant="primary" />
				<HStack isWrapping>
					<ActionButton action={copyScreenAction} isFlexible />
					<ActionButton action={copyAllAction} isFlexible />
				</HStack>
			</VStack>
			<Card>
				<SelectableText text={screenText} />
			</Card>
		</Sheet>
	);
}
