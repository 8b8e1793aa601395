import type {
	MissingSubtitles,
	SubtitleCandidate,
	SubtitleJobOutcome,
	SubtitleLanguage,
	SubtitleMediaType,
	SubtitleSubject,
	SubtitleTarget,
} from "@palmrack/models";
import { useRouter } from "expo-router";
import i18next from "i18next";
import { useTranslation } from "react-i18next";
import { useIsOffline } from "../../hooks/use-connections";
import {
	DownloadIcon,
	ManualSearchIcon,
	SearchIcon,
} from "../../primitives/icons";
import { showErrorToast, showSuccessToast } from "../../primitives/toast";
import { getSubtitlesRef } from "../../queries/subtitles";
import type { ServiceAccess } from "../../runtime/service-access";
import type { Action } from "../action";
import { useServiceAction } from "../use-service-action";
import { describeLanguage, describeSubject } from "./labels";

interface LanguageResult {
	language: SubtitleLanguage;
	outcome: SubtitleJobOutcome;
}

function showResultsToast(results: LanguageResult[]): void {
	const lines = results.map(({ language, outcome }) =>
		i18next.t(`subtitles.outcomes.${outcome}`, {
			language: describeLanguage(language),
		}),
	);
	const showToast = results.every(({ outcome }) => outcome === "notFound")
		? showErrorToast
		: showSuccessToast;
	showToast(lines.join("\n"));
}

/** Searches one language at a time, because concurrent jobs cannot be told apart. */
async function downloadBestMatches(
	{ getCapability }: ServiceAccess,
	{ target, languages }: MissingSubtitles,
): Promise<LanguageResult[]> {
	const results: LanguageResult[] = [];
	for (const language of languages) {
		const outcome = await getCapability("subtitles").downloadBestMatch(
			target,
			language,
		);
		results.push({ language, outcome });
	}
	return results;
}

export function useAutomaticSubtitleSearchAction(
	connectionId: string,
	item: MissingSubtitles,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["searchSubtitles", item.target.mediaType, item.id],
		label: t("subtitles.automaticSearch"),
		icon: SearchIcon,
		isDisabled: item.languages.length === 0,
		mutate: (access) => downloadBestMatches(access, item),
		invalidates: [getSubtitlesRef(connectionId)],
		onSuccess: showResultsToast,
	});
}

export function useManualSubtitleSearchAction(
	connectionId: string,
	subject: SubtitleSubject,
): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return {
		label: t("subtitles.manualSearch"),
		icon: ManualSearchIcon,
		isDisabled: useIsOffline(connectionId),
		run: () =>
			router.push({
				pathname: "/services/[connectionId]/subtitles/search",
				params: {
					connectionId,
					...subject.target,
					title: describeSubject(subject),
				},
			}),
	};
}

export interface DownloadOptions {
	connectionId: string;
	target: SubtitleTarget;
	candidate: SubtitleCandidate;
	onDownloaded(): void;
	/** See `ServiceActionOptions`. */
	onError(error: unknown): boolean;
}

export function useDownloadSubtitlesAction({
	connectionId,
	target,
	candidate,
	onDownloaded,
	onError,
}: DownloadOptions): Action {
	const { t } = useTranslation();
	const { language, providerName } = candidate;
	return useServiceAction({
		connectionId,
		key: ["downloadSubtitles", candidate.id],
		label: t("subtitles.download", {
			language: describeLanguage(language),
			provider: providerName,
		}),
		icon: DownloadIcon,
		mutate: ({ getCapability }) =>
			getCapability("subtitles").downloadCandidate(target, candidate),
		invalidates: [getSubtitlesRef(connectionId)],
		onSuccess(outcome) {
			showResultsToast([{ language, outcome }]);
			if (outcome === "downloaded") {
				onDownloaded();
			}
		},
		onError,
	});
}

export function useSearchAllSubtitlesAction(
	connectionId: string,
	mediaType: SubtitleMediaType,
	missingCount: number,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["searchAllSubtitles", mediaType],
		label: t("subtitles.searchAll"),
		icon: SearchIcon,
		getConfirmation: () => ({
			title: t(`subtitles.searchAllTitle.${mediaType}`, {
				count: missingCount,
			}),
			message: t("subtitles.searchAllMessage"),
			verb: t("subtitles.searchAll"),
		}),
		mutate: ({ getCapability }) =>
			getCapability("subtitles").startMissingSearch(mediaType),
		successMessage: t("subtitles.searchAllStarted"),
	});
}
