import type { PrivateKeyErrorCode } from "@palmrack/api";
import { delay } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLocalAction } from "../../../actions/use-local-action";
import { FileIcon, PasteIcon, UnlockIcon } from "../../../primitives/icons";
import { useDependencies } from "../../../runtime/runtime-context";

/** An RSA key of 16,384 bits takes 13 kB, so nothing past this limit belongs to a key. */
const MAX_KEY_BYTES = 64 * 1024;
/** Lets the pending state reach the screen before decryption blocks the thread. */
const RENDER_DELAY_MS = 100;

/** Reads a private key, and passes it to `onImport` decrypted. The passphrase is never stored. */
export function usePrivateKeyImport(onImport: (privateKey: string) => void) {
	const { t } = useTranslation();
	const { sshConnector, clipboard, fileAccess } = useDependencies();
	const [failedImport, setFailedImport] = useState<{
		keyText: string;
		errorCode: PrivateKeyErrorCode;
	}>();

	const importKey = async (keyText: string, passphrase: string) => {
		const result = await sshConnector.importPrivateKey(keyText, passphrase);
		if (result.isOk) {
			setFailedImport(undefined);
			onImport(result.privateKey);
		} else {
			setFailedImport({ keyText, errorCode: result.errorCode });
		}
	};
	const pasteAction = useLocalAction({
		label: t("ssh.privateKey.paste"),
		icon: PasteIcon,
		perform: async () => importKey(await clipboard.getText(), ""),
	});
	const chooseFileAction = useLocalAction({
		label: t("ssh.privateKey.chooseFile"),
		icon: FileIcon,
		async perform() {
			const file = await fileAccess.pickFile();
			if (file) {
				const bytes = await file
					.readBytes(0, MAX_KEY_BYTES)
					.finally(file.release);
				await importKey(new TextDecoder().decode(bytes), "");
			}
		},
	});
	const unlockAction = useLocalAction<string>({
		label: t("ssh.privateKey.unlock"),
		icon: UnlockIcon,
		async perform(_runtime, passphrase) {
			await delay(RENDER_DELAY_MS);
			await importKey(failedImport?.keyText ?? "", passphrase);
		},
	});
	return {
		errorCode: failedImport?.errorCode,
		pasteAction,
		chooseFileAction,
		unlockAction,
	};
}
