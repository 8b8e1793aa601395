import { parseServiceUrl } from "@palmrack/api";
import { relayUrlAtom } from "@palmrack/state";
import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import type { Action } from "../../../actions/action";
import { EmptyState } from "../../../components/empty-state";
import { RowGroup, Section } from "../../../components/section";
import { useSheet } from "../../../hooks/use-sheet";
import { AlertIcon, LinkIcon } from "../../../primitives/icons";
import { syncAlerts } from "../../../runtime/alerts/sync-alerts";
import { useRuntime } from "../../../runtime/runtime-context";
import { SettingsRow } from "../settings-row";
import { ValueSheet } from "../value-sheet";

const DEFAULT_RELAY_PORT = 4600;

/** Returns undefined for an invalid address, or one with a login, which the gateway cannot send. */
function parseRelayUrl(text: string): string | undefined {
	const address = parseServiceUrl(text, {
		protocol: "http",
		defaultPort: DEFAULT_RELAY_PORT,
	});
	return address?.login ? undefined : address?.url;
}

function useEditRelayAction(): Action {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const [relayUrl, setRelayUrl] = useAtom(relayUrlAtom);
	return {
		label: t(relayUrl ? "alerts.relay.address" : "alerts.setup.action"),
		icon: LinkIcon,
		run: () =>
			openSheet(
				<ValueSheet
					title={t("alerts.relay.title")}
					label={t("alerts.relay.address")}
					hint={t("alerts.relay.hint")}
					keyboardType="url"
					initialText={relayUrl ?? ""}
					schema={v.pipe(
						v.string(),
						v.transform(parseRelayUrl),
						v.string(t("alerts.relay.invalid")),
					)}
					onSave={(url) => {
						setRelayUrl(url);
						void syncAlerts(runtime);
					}}
				/>,
			),
	};
}

/** Replaces a page's content until the owner enters a relay address. */
export function RelaySetup() {
	const { t } = useTranslation();
	return (
		<EmptyState
			icon={AlertIcon}
			title={t("alerts.setup.title")}
			message={t("alerts.setup.message")}
			action={useEditRelayAction()}
		/>
	);
}

export function RelaySection() {
	const { t } = useTranslation();
	const relayUrl = useAtomValue(relayUrlAtom);
	return (
		<Section title={t("alerts.relay.title")}>
			<RowGroup>
				<SettingsRow
					{...useEditRelayAction()}
					subtitle={relayUrl ?? undefined}
				/>
			</RowGroup>
		</Section>
	);
}
