import { getHealthAtom, getHostKeyAtom } from "@palmrack/state";
import { formatDate } from "@palmrack/utils";
import { useAtomValue } from "jotai";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useEditConnectionAction } from "../../actions/navigation";
import {
	useRecheckHostKeyAction,
	useTrustHostKeyAction,
} from "../../actions/ssh/host-key";
import { ActionButton } from "../../components/action-button";
import { EmptyState } from "../../components/empty-state";
import { ScrollPage } from "../../components/screen/scroll-page";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Fingerprint } from "../../components/ssh/fingerprint";
import { Card } from "../../primitives/card";
import { FingerprintIcon, UntrustedIcon } from "../../primitives/icons";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

const FINGERPRINT_COMMAND = "ssh-keyscan localhost | ssh-keygen -lf -";

interface PresentedKeyProps extends ConnectionProps {
	fingerprint: string;
}

function UnknownKeyPrompt({ connection, fingerprint }: PresentedKeyProps) {
	const { t } = useTranslation();
	const trustAction = useTrustHostKeyAction(connection.id, fingerprint);
	return (
		<ScrollPage>
			<EmptyState
				icon={FingerprintIcon}
				title={t("ssh.hostKey.unknownTitle")}
				message={t("ssh.hostKey.unknownMessage")}
			>
				<Card style={styles.card}>
					<Fingerprint
						label={t("ssh.hostKey.fingerprint")}
						fingerprint={fingerprint}
					/>
				</Card>
				<ActionButton action={trustAction} variant="primary" />
				<VStack gap={0.5}>
					<Text variant="caption" tone="secondary" isCentered>
						{t("ssh.hostKey.verifyHint")}
					</Text>
					<Text variant="monospace" tone="secondary" isCentered selectable>
						{FINGERPRINT_COMMAND}
					</Text>
				</VStack>
			</EmptyState>
		</ScrollPage>
	);
}

/** Offers no way to trust the new key: forgetting the old one is a separate step in the editor. */
function ChangedKeyWarning({ connection, fingerprint }: PresentedKeyProps) {
	const { t } = useTranslation();
	const trustedKey = useAtomValue(getHostKeyAtom(connection.id));
	const recheckAction = useRecheckHostKeyAction(connection.id);
	const editAction = useEditConnectionAction(connection.id);
	return (
		<ScrollPage>
			<EmptyState
				icon={UntrustedIcon}
				tone="error"
				title={t("ssh.hostKey.changedTitle")}
				message={t("ssh.hostKey.changedMessage")}
			>
				<Card style={styles.card}>
					{trustedKey && (
						<Fingerprint
							label={t("ssh.hostKey.trustedOn", {
								date: formatDate(trustedKey.trustedAt),
							})}
							fingerprint={trustedKey.fingerprint}
						/>
					)}
					<Fingerprint
						label={t("ssh.hostKey.presented")}
						fingerprint={fingerprint}
						tone="error"
					/>
				</Card>
				<ActionButton action={recheckAction} />
				<ActionButton action={editAction} variant="plain" />
			</EmptyState>
		</ScrollPage>
	);
}

/** Shows `Content` unless the host presented a key that is not trusted. */
export function withHostKeyGate(Content: ComponentType<ConnectionProps>) {
	return function HostKeyGate({ connection }: ConnectionProps) {
		const { lastError } = useAtomValue(getHealthAtom(connection.id));
		const keyProps = { connection, fingerprint: lastError?.detail ?? "" };
		switch (lastError?.reason) {
			case "hostKeyUnknown":
				return <UnknownKeyPrompt {...keyProps} />;
			case "hostKeyChanged":
				return <ChangedKeyWarning {...keyProps} />;
			default:
				return <Content connection={connection} />;
		}
	};
}

const styles = StyleSheet.create({ card: { alignSelf: "stretch" } });
