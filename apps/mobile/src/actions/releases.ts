import type { Release } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { DownloadIcon } from "../primitives/icons";
import type { ReleaseSource } from "../queries/releases";
import type { Action } from "./action";
import { useServiceAction } from "./use-service-action";

export interface GrabOptions {
	source: ReleaseSource;
	release: Release;
	onGrabbed(): void;
	/** See `ServiceActionOptions`. */
	onError(error: unknown): boolean;
}

export function useGrabReleaseAction({
	source,
	release,
	onGrabbed,
	onError,
}: GrabOptions): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId: source.connectionId,
		key: ["grabRelease", release.id],
		label: t("releases.grab"),
		icon: DownloadIcon,
		getConfirmation: () => ({
			title: t(
				release.isRejected
					? "releases.grabRejectedTitle"
					: "releases.grabTitle",
			),
			message: [
				t("releases.grabMessage", { title: release.title }),
				...release.rejections,
			].join("\n\n"),
			verb: t("releases.grab"),
		}),
		mutate: (access) => source.grab(access, release.id),
		invalidates: source.invalidates,
		successMessage: t("releases.grabSuccess"),
		onSuccess: onGrabbed,
		onError,
	});
}
