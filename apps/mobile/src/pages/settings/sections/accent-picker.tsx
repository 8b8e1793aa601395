import { preferencesAtom } from "@palmrack/state";
import { colord } from "colord";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import * as v from "valibot";
import { useSheet } from "../../../hooks/use-sheet";
import { Button } from "../../../primitives/button";
import { Icon } from "../../../primitives/icon";
import { EditIcon, SuccessIcon } from "../../../primitives/icons";
import { Pressable } from "../../../primitives/pressable";
import { HStack } from "../../../primitives/stack";
import { getContrastingColor } from "../../../theme/colors";
import { ValueSheet } from "../value-sheet";

const SWATCHES = [
	{ name: "teal", hex: "#14b8a6" },
	{ name: "green", hex: "#4caf50" },
	{ name: "blue", hex: "#2563eb" },
	{ name: "violet", hex: "#7c3aed" },
	{ name: "pink", hex: "#db2777" },
	{ name: "red", hex: "#dc2626" },
	{ name: "orange", hex: "#f97316" },
	{ name: "yellow", hex: "#eab308" },
] as const;

export function AccentPicker() {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const [{ accentHex }, updatePreferences] = useAtom(preferencesAtom);
	const hexSchema = v.pipe(
		v.string(),
		v.trim(),
		v.regex(/^#?([\da-f]{3}){1,2}$/i, t("settings.accent.rule")),
		v.transform((text) => colord(text.replace(/^#?/, "#")).toHex()),
	);
	const editHex = () =>
		openSheet(
			<ValueSheet
				title={t("settings.accent.title")}
				label={t("settings.accent.hex")}
				initialText={accentHex}
				schema={hexSchema}
				onSave={(hex) => updatePreferences({ accentHex: hex })}
			/>,
		);
	return (
		<HStack role="radiogroup" gap={1.5} isWrapping>
			{SWATCHES.map(({ name, hex }) => (
				<Pressable
					key={name}
					role="radio"
					aria-label={t(`settings.accent.colors.${name}`)}
					aria-checked={hex === accentHex}
					onPress={() => updatePreferences({ accentHex: hex })}
					style={[styles.swatch, { backgroundColor: hex }]}
				>
					{hex === accentHex && (
						<Icon glyph={SuccessIcon} color={getContrastingColor(hex)} isBold />
					)}
				</Pressable>
			))}
			<Button
				label={accentHex.toUpperCase()}
				accessibilityLabel={t("settings.accent.custom")}
				icon={EditIcon}
				onPress={editHex}
			/>
		</HStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	swatch: {
		alignItems: "center",
		justifyContent: "center",
		width: theme.layout.touchTarget,
		height: theme.layout.touchTarget,
		borderRadius: theme.radius.pill,
	},
}));
