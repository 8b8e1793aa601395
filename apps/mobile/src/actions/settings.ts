import { getServiceDefinition, parseServiceUrl } from "@palmrack/api";
import {
	exportSettings,
	importSettings,
	MAX_SETTINGS_FILE_BYTES,
	parseSettingsFile,
	preferencesAtom,
	SettingsFileError,
} from "@palmrack/state";
import { useTranslation } from "react-i18next";
import type { InputFile } from "../dependencies";
import {
	DeleteIcon,
	DownloadIcon,
	LockIcon,
	UploadIcon,
} from "../primitives/icons";
import { showErrorToast } from "../primitives/toast";
import { isAuthenticatedAtom } from "../runtime/app-lock";
import type { AppRuntime } from "../runtime/app-runtime";
import { deleteAllData } from "../runtime/connection-lifecycle";
import type { Action } from "./action";
import { useGoHomeAction } from "./navigation";
import { useLocalAction } from "./use-local-action";

export function useSetAppLockAction(): Action<boolean> {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("lock.title"),
		icon: LockIcon,
		perform: async ({ store, dependencies: { deviceLock } }, appLock) => {
			const hasPasscode = await deviceLock.hasPasscode();
			if (appLock && !hasPasscode) {
				showErrorToast(t("lock.needsPasscode"));
			} else if (
				!hasPasscode ||
				(await deviceLock.authenticate(t("lock.confirm")))
			) {
				store.set(isAuthenticatedAtom, true);
				store.set(preferencesAtom, { appLock });
			}
		},
	});
}

export function useExportSettingsAction(): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("settings.data.export"),
		icon: UploadIcon,
		perform: async ({ store, dependencies }) => {
			const file = dependencies.fileAccess.createTemporaryFile(
				"palmrack-settings.json",
			);
			await file.appendBytes(new TextEncoder().encode(exportSettings(store)));
			await dependencies.shareSheet.shareFile(file);
		},
	});
}

async function importFile(
	{ store }: AppRuntime,
	file: InputFile,
): Promise<number> {
	try {
		if (file.sizeBytes > MAX_SETTINGS_FILE_BYTES) {
			throw new SettingsFileError("tooLarge");
		}
		const settings = parseSettingsFile(await file.readBytes(0, file.sizeBytes));
		return importSettings(
			store,
			settings,
			(url, kind) => parseServiceUrl(url, getServiceDefinition(kind))?.url,
		);
	} finally {
		file.release();
	}
}

export function useImportSettingsAction(
	onImported: (addedConnectionCount: number) => void,
): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("settings.data.import"),
		icon: DownloadIcon,
		perform: async (runtime) => {
			const file = await runtime.dependencies.fileAccess.pickFile();
			if (file) {
				onImported(await importFile(runtime, file));
			}
		},
	});
}

export function useDeleteAllDataAction(): Action {
	const { t } = useTranslation();
	const goHomeAction = useGoHomeAction();
	return useLocalAction({
		label: t("settings.data.deleteAll"),
		icon: DeleteIcon,
		isDestructive: true,
		confirmation: {
			title: t("settings.data.deleteAllTitle"),
			message: t("settings.data.deleteAllMessage"),
			verb: t("settings.data.deleteAll"),
		},
		perform: async (runtime) => {
			await deleteAllData(runtime);
			goHomeAction.run();
		},
	});
}
