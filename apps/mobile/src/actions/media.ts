import { ServiceError } from "@palmrack/api";
import type { CollectionLibrary, Stream } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { RefreshIcon, StopStreamIcon } from "../primitives/icons";
import { showErrorToast } from "../primitives/toast";
import {
	getCollectionLibrariesResource,
	getStreamsResource,
} from "../queries/media";
import { createOptimisticUpdate } from "../queries/optimistic-updates";
import type { Action } from "./action";
import { useServiceAction } from "./use-service-action";

/** Offer it only for a stream with `canStop`. */
export function useStopStreamAction(
	connectionId: string,
	stream: Stream,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["stopStream", stream.id],
		label: t("media.streams.stop"),
		icon: StopStreamIcon,
		isDestructive: true,
		getConfirmation: () => ({
			title: t("media.streams.confirmTitle", {
				title: stream.parentTitle ?? stream.title,
			}),
			message: t("media.streams.confirmMessage", {
				user: stream.userName ?? t("media.streams.unknownUser"),
			}),
			verb: t("media.streams.stop"),
		}),
		getOptimisticUpdates: () => [
			createOptimisticUpdate(getStreamsResource(connectionId), (streams) => ({
				...streams,
				items: streams.items.filter(({ id }) => id !== stream.id),
			})),
		],
		mutate: async ({ getCapability }) =>
			getCapability("streams").stopStream?.(
				stream.id,
				t("media.streams.viewerMessage"),
			),
		onError(error) {
			const needsSubscription =
				error instanceof ServiceError &&
				error.reason === "subscriptionRequired";
			if (needsSubscription) {
				showErrorToast(
					t("media.streams.needsSubscription", { subscription: error.detail }),
				);
			}
			return needsSubscription;
		},
	});
}

export function useScanLibraryAction(
	connectionId: string,
	{ id, name }: CollectionLibrary,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["scanLibrary", id],
		label: t("media.collection.scan", { name }),
		icon: RefreshIcon,
		mutate: async ({ getCapability }) =>
			getCapability("collection").scanLibrary?.(id),
		invalidates: [getCollectionLibrariesResource(connectionId)],
		successMessage: t("media.collection.scanStarted", { name }),
	});
}
