import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../../actions/action";
import { ActionButton } from "../../../components/action-button";
import { Field } from "../../../components/form/field";
import { Notice } from "../../../components/notice";
import { LockIcon } from "../../../primitives/icons";
import { TextInput } from "../../../primitives/text-input";

interface PassphrasePromptProps {
	isRejected: boolean;
	unlockAction: Action<string>;
}

export function PassphrasePrompt({
	isRejected,
	unlockAction,
}: PassphrasePromptProps) {
	const { t } = useTranslation();
	const [passphrase, setPassphrase] = useState("");
	const label = t("ssh.privateKey.passphrase");
	const unlockKey = () => unlockAction.run(passphrase);
	return (
		<>
			<Notice
				icon={LockIcon}
				title={t("ssh.privateKey.lockedTitle")}
				message={t("ssh.privateKey.lockedMessage")}
			/>
			<Field
				label={label}
				error={
					isRejected ? t("ssh.privateKey.errors.wrongPassphrase") : undefined
				}
			>
				<TextInput
					aria-label={label}
					secureTextEntry
					hasError={isRejected}
					value={passphrase}
					onChangeText={setPassphrase}
					returnKeyType="done"
					onSubmitEditing={unlockKey}
				/>
			</Field>
			<ActionButton
				action={{ ...unlockAction, run: unlockKey }}
				variant="primary"
			/>
		</>
	);
}
