import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useLocalAction } from "../../../actions/use-local-action";
import { ActionButton } from "../../../components/action-button";
import { TextField } from "../../../components/form/text-field";
import { Section } from "../../../components/section";
import { Button } from "../../../primitives/button";
import { Card } from "../../../primitives/card";
import { IconButton } from "../../../primitives/icon-button";
import { AddIcon, DeleteIcon, WifiIcon } from "../../../primitives/icons";
import { HStack } from "../../../primitives/stack";
import { showErrorToast } from "../../../primitives/toast";
import type { EditorSectionProps } from "./section-props";

export function NetworksSection({ form }: EditorSectionProps) {
	const { t } = useTranslation();
	const { fields, append, remove } = useFieldArray({
		control: form.control,
		name: "lanSsids",
	});
	const addCurrentNetworkAction = useLocalAction({
		label: t("editor.networks.useCurrent"),
		icon: WifiIcon,
		perform: async ({ dependencies: { networkMonitor } }) => {
			const isPermitted = await networkMonitor.requestSsidPermission();
			const { ssid } = await networkMonitor.getState();
			if (ssid === null) {
				showErrorToast(
					t(
						isPermitted
							? "editor.networks.noWifi"
							: "editor.networks.permissionDenied",
					),
				);
			} else if (!form.getValues("lanSsids").some((row) => row.ssid === ssid)) {
				append({ ssid }, { shouldFocus: false });
			}
		},
	});
	return (
		<Section
			title={t("editor.networks.title")}
			caption={t("editor.networks.caption")}
		>
			<Card>
				{fields.map(({ id }, index) => (
					<TextField
						key={id}
						control={form.control}
						name={`lanSsids.${index}.ssid`}
						label={t("editor.networks.name")}
						trailing={
							<IconButton
								icon={DeleteIcon}
								tone="secondary"
								label={t("editor.networks.remove")}
								onPress={() => remove(index)}
							/>
						}
					/>
				))}
				<HStack isWrapping>
					<ActionButton action={addCurrentNetworkAction} isFlexible />
					<Button
						label={t("common.add")}
						accessibilityLabel={t("editor.networks.add")}
						icon={AddIcon}
						isFlexible
						onPress={() => append({ ssid: "" })}
					/>
				</HStack>
			</Card>
		</Section>
	);
}
