import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../../../components/action-button";
import { Field } from "../../../components/form/field";
import { Notice } from "../../../components/notice";
import { IconButton } from "../../../primitives/icon-button";
import { DeleteIcon, KeyIcon } from "../../../primitives/icons";
import { HStack } from "../../../primitives/stack";
import type { ConnectionFormValues } from "../connection-form";
import { PassphrasePrompt } from "./passphrase-prompt";
import { usePrivateKeyImport } from "./use-private-key-import";

/** Imports a private key without ever showing it. */
export function PrivateKeyField({
	control,
}: {
	control: Control<ConnectionFormValues>;
}) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name: "privateKey" });
	const { errorCode, pasteAction, chooseFileAction, unlockAction } =
		usePrivateKeyImport(field.onChange);
	if (field.value !== "") {
		return (
			<Notice
				tone="success"
				icon={KeyIcon}
				title={t("ssh.privateKey.addedTitle")}
				message={t("ssh.privateKey.addedMessage")}
				trailing={
					<IconButton
						icon={DeleteIcon}
						label={t("ssh.privateKey.remove")}
						onPress={() => field.onChange("")}
					/>
				}
			/>
		);
	}
	const isEncrypted =
		errorCode === "passphraseRequired" || errorCode === "wrongPassphrase";
	const importError =
		errorCode && !isEncrypted
			? t(`ssh.privateKey.errors.${errorCode}`)
			: undefined;
	return (
		<>
			<Field
				label={t("editor.credentials.types.sshKey")}
				hint={t("ssh.privateKey.hint")}
				error={importError ?? fieldState.error?.message}
			>
				<HStack isWrapping>
					<ActionButton action={pasteAction} isFlexible />
					<ActionButton action={chooseFileAction} isFlexible />
				</HStack>
			</Field>
			{isEncrypted && (
				<PassphrasePrompt
					isRejected={errorCode === "wrongPassphrase"}
					unlockAction={unlockAction}
				/>
			)}
		</>
	);
}
