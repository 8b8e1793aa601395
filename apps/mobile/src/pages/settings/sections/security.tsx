import { preferencesAtom } from "@palmrack/state";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { useSetAppLockAction } from "../../../actions/settings";
import { OptionSheet } from "../../../components/controls/option-list";
import { SwitchRow } from "../../../components/controls/switch-row";
import { RowGroup, Section } from "../../../components/section";
import { useSheet } from "../../../hooks/use-sheet";
import { ClockIcon } from "../../../primitives/icons";
import { SettingsRow } from "../settings-row";

const DELAYS_SECONDS = [0, 60, 300, 900];

export function SecuritySection() {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const [{ appLock, appLockDelaySeconds }, updatePreferences] =
		useAtom(preferencesAtom);
	const setAppLockAction = useSetAppLockAction();
	const describeDelay = (seconds: number) =>
		t("lock.delayValue", { count: seconds / 60 });
	const chooseDelay = () =>
		openSheet(
			<OptionSheet
				title={t("lock.delay")}
				options={DELAYS_SECONDS.map((value) => ({
					value,
					label: describeDelay(value),
				}))}
				value={appLockDelaySeconds}
				onChange={(value) => updatePreferences({ appLockDelaySeconds: value })}
			/>,
		);
	return (
		<Section title={t("settings.security")}>
			<RowGroup>
				<SwitchRow
					label={setAppLockAction.label}
					description={t("lock.hint")}
					value={appLock}
					isDisabled={setAppLockAction.isPending}
					onChange={setAppLockAction.run}
				/>
				{appLock && (
					<SettingsRow
						label={t("lock.delay")}
						subtitle={describeDelay(appLockDelaySeconds)}
						icon={ClockIcon}
						run={chooseDelay}
					/>
				)}
			</RowGroup>
		</Section>
	);
}
