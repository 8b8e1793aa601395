import { hasErrorReason, type MediaRequestsCapability } from "@palmrack/api";
import type {
	MediaRequest,
	MediaRequestStatus,
	NewMediaRequest,
	RequestCandidate,
} from "@palmrack/models";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSheet } from "../hooks/use-sheet";
import {
	AddIcon,
	ApproveIcon,
	DeclineIcon,
	InfoIcon,
	RefreshIcon,
} from "../primitives/icons";
import { createStatusUpdates, getRequestsRef } from "../queries/media-requests";
import type { Action } from "./action";
import {
	type ServiceActionOptions,
	useServiceAction,
} from "./use-service-action";

export interface RequestTarget {
	connectionId: string;
	request: MediaRequest;
	/** Names the request in confirmations and toasts. */
	name: string;
}

interface StatusActionOptions
	extends Pick<
		ServiceActionOptions<void, void>,
		"label" | "icon" | "isDestructive" | "getConfirmation" | "successMessage"
	> {
	fromStatus: MediaRequestStatus;
	toStatus: MediaRequestStatus;
	send(mediaRequests: MediaRequestsCapability): Promise<void>;
}

/** Returns undefined unless the request has `fromStatus`. */
function useStatusAction(
	{ connectionId, request }: RequestTarget,
	{ fromStatus, toStatus, send, ...options }: StatusActionOptions,
): Action | undefined {
	const action = useServiceAction({
		...options,
		connectionId,
		// One key for all three actions, so a request cannot be approved and declined at once.
		key: ["changeRequestStatus", request.id],
		getOptimisticUpdates: () =>
			createStatusUpdates(connectionId, request, toStatus),
		mutate: ({ getCapability }) => send(getCapability("mediaRequests")),
		// Also after a failure: Ombi can report one for an approval that it has saved.
		invalidates: [getRequestsRef(connectionId)],
		onError: (error) => hasErrorReason(error, "alreadyHandled"),
	});
	return request.status === fromStatus ? action : undefined;
}

/** Each action is undefined when the request's status does not allow it. */
export function useRequestActions(target: RequestTarget) {
	const { t } = useTranslation();
	const { request, name } = target;
	const approveAction = useStatusAction(target, {
		label: t("requests.approve"),
		icon: ApproveIcon,
		fromStatus: "pending",
		toStatus: "approved",
		send: (mediaRequests) => mediaRequests.approveRequest(request.id),
		successMessage: t("requests.approvedTitle", { name }),
	});
	const declineAction = useStatusAction(target, {
		label: t("requests.decline"),
		icon: DeclineIcon,
		isDestructive: true,
		fromStatus: "pending",
		toStatus: "declined",
		getConfirmation: () => ({
			title: t("requests.declineQuestion", { name }),
			message: t("requests.declineMessage"),
			verb: t("requests.declineVerb"),
		}),
		send: (mediaRequests) => mediaRequests.declineRequest(request.id),
		successMessage: t("requests.declinedTitle", { name }),
	});
	const retryAction = useStatusAction(target, {
		label: t("common.retry"),
		icon: RefreshIcon,
		fromStatus: "failed",
		toStatus: "approved",
		send: async (mediaRequests) => mediaRequests.retryRequest?.(request.id),
		successMessage: t("requests.retriedTitle", { name }),
	});
	return { approveAction, declineAction, retryAction };
}

export function useOpenRequestAction({
	connectionId,
	request,
}: RequestTarget): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return {
		label: t("requests.showDetails"),
		icon: InfoIcon,
		run: () =>
			router.navigate({
				pathname: "/services/[connectionId]/requests/[requestId]",
				params: { connectionId, requestId: request.id },
			}),
	};
}

export function useNewRequestAction(connectionId: string): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return {
		label: t("requests.new"),
		icon: AddIcon,
		run: () =>
			router.navigate({
				pathname: "/services/[connectionId]/requests/new",
				params: { connectionId },
			}),
	};
}

export function useCreateRequestAction(
	connectionId: string,
	candidate: RequestCandidate,
): Action<NewMediaRequest> {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	return useServiceAction<NewMediaRequest>({
		connectionId,
		key: ["createRequest", candidate.id],
		label: t("requests.create"),
		icon: AddIcon,
		mutate: ({ getCapability }, request) =>
			getCapability("mediaRequests").createRequest(request),
		invalidates: [getRequestsRef(connectionId)],
		successMessage: t("requests.requestedTitle", {
			name: candidate.title.name,
		}),
		onSuccess: closeSheet,
	});
}
