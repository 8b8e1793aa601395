import { preferencesAtom } from "@palmrack/state";
import { useRouter } from "expo-router";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../../components/controls/segmented-control";
import { SwitchRow } from "../../../components/controls/switch-row";
import { Field } from "../../../components/form/field";
import { RowGroup, Section } from "../../../components/section";
import { Card } from "../../../primitives/card";
import { ColumnIcon } from "../../../primitives/icons";
import { SettingsRow } from "../settings-row";
import { AccentPicker } from "./accent-picker";

const COLOR_SCHEMES = ["system", "light", "dark"] as const;

export function AppearanceSection() {
	const { t } = useTranslation();
	const router = useRouter();
	const [{ colorScheme, classicLayout }, updatePreferences] =
		useAtom(preferencesAtom);
	return (
		<Section title={t("settings.appearance.title")}>
			<Card>
				<Field label={t("settings.appearance.theme")}>
					<SegmentedControl
						options={COLOR_SCHEMES.map((value) => ({
							value,
							label: t(`settings.appearance.schemes.${value}`),
						}))}
						value={colorScheme}
						onChange={(value) => updatePreferences({ colorScheme: value })}
					/>
				</Field>
				<Field label={t("settings.accent.title")}>
					<AccentPicker />
				</Field>
			</Card>
			<RowGroup>
				<SettingsRow
					label={t("settings.tabOrder.title")}
					icon={ColumnIcon}
					run={() => router.push("/settings/tab-order")}
				/>
				<SwitchRow
					label={t("settings.appearance.classicLayout")}
					description={t("settings.appearance.classicLayoutHint")}
					value={classicLayout}
					onChange={(value) => updatePreferences({ classicLayout: value })}
				/>
			</RowGroup>
		</Section>
	);
}
