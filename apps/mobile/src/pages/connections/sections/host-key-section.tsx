import { getHostKeyAtom } from "@palmrack/state";
import { formatDate } from "@palmrack/utils";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useForgetHostKeyAction } from "../../../actions/ssh/host-key";
import { ActionButton } from "../../../components/action-button";
import { Section } from "../../../components/section";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { Fingerprint } from "../../../components/ssh/fingerprint";
import { Card } from "../../../primitives/card";

/** Renders nothing unless the connection has a trusted SSH host key. */
export function HostKeySection({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const hostKey = useAtomValue(getHostKeyAtom(connection.id));
	const forgetAction = useForgetHostKeyAction(connection);
	if (!hostKey) {
		return null;
	}
	return (
		<Section title={t("ssh.hostKey.title")} caption={t("ssh.hostKey.caption")}>
			<Card>
				<Fingerprint
					label={t("ssh.hostKey.trustedOn", {
						date: formatDate(hostKey.trustedAt),
					})}
					fingerprint={hostKey.fingerprint}
				/>
				<ActionButton action={forgetAction} />
			</Card>
		</Section>
	);
}
