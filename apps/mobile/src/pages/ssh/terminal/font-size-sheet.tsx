import { TERMINAL_FONT_SIZES, terminalFontSizeAtom } from "@palmrack/state";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Sheet } from "../../../components/sheet/sheet";
import { IconButton } from "../../../primitives/icon-button";
import { AddIcon, DecreaseIcon } from "../../../primitives/icons";
import { HStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";

export function FontSizeSheet() {
	const { t } = useTranslation();
	const [fontSize, setFontSize] = useAtom(terminalFontSizeAtom);
	return (
		<Sheet
			title={t("ssh.terminal.fontSize")}
			subtitle={t("ssh.terminal.fontSizeHint")}
		>
			<HStack gap={3} justify="center">
				<IconButton
					icon={DecreaseIcon}
					label={t("ssh.terminal.smaller")}
					isFilled
					isDisabled={fontSize <= TERMINAL_FONT_SIZES.min}
					onPress={() => setFontSize(fontSize - 1)}
				/>
				<Text variant="detailTitle" isNumeric aria-live="polite">
					{t("ssh.terminal.points", { fontSize })}
				</Text>
				<IconButton
					icon={AddIcon}
					label={t("ssh.terminal.larger")}
					isFilled
					isDisabled={fontSize >= TERMINAL_FONT_SIZES.max}
					onPress={() => setFontSize(fontSize + 1)}
				/>
			</HStack>
		</Sheet>
	);
}
