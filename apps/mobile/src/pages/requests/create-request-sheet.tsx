import type { MediaRequestOptions } from "@palmrack/models";
import { joinFacts } from "@palmrack/utils";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { useCreateRequestAction } from "../../actions/media-requests";
import { ActionButton } from "../../components/action-button";
import { CheckboxListField } from "../../components/form/checkbox-list-field";
import { createResolver } from "../../components/form/create-resolver";
import { SwitchField } from "../../components/form/switch-field";
import { describeSeason } from "../../components/media-requests/request-text";
import { ResourceView } from "../../components/resource/resource-view";
import { Sheet } from "../../components/sheet/sheet";
import { useSheetDiscardGuard } from "../../hooks/use-sheet";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { getRequestOptionsResource } from "../../queries/media-requests";
import { useResource } from "../../queries/use-resource";
import { type CandidateProps, CandidateRow } from "./candidate-row";

function RequestForm({
	connectionId,
	candidate,
	options,
}: CandidateProps & { options: MediaRequestOptions }) {
	const { t } = useTranslation();
	const { mediaType, tmdbId } = candidate;
	const isSeries = mediaType === "series";
	const schema = v.object({
		is4k: v.boolean(),
		seasonNumbers: v.pipe(
			v.array(v.number()),
			v.minLength(isSeries ? 1 : 0, t("requests.seasonRequired")),
		),
	});
	const { control, handleSubmit } = useForm({
		resolver: createResolver(schema),
		defaultValues: {
			is4k: false,
			seasonNumbers: options.seasons
				.filter(({ isRequested }) => !isRequested)
				.map(({ seasonNumber }) => seasonNumber),
		},
	});
	useSheetDiscardGuard(useFormState({ control }).isDirty);
	const createAction = useCreateRequestAction(connectionId, candidate);
	const submitForm = handleSubmit((values) =>
		createAction.run({ mediaType, tmdbId, ...values }),
	);
	const seasonOptions = options.seasons.map(
		({ seasonNumber, episodeCount, isRequested }) => ({
			value: seasonNumber,
			label: describeSeason(seasonNumber),
			description: joinFacts(
				t("requests.episodeCount", { count: episodeCount }),
				isRequested && t("requests.alreadyRequested"),
			),
		}),
	);
	return (
		<>
			{isSeries && (
				<CheckboxListField
					control={control}
					name="seasonNumbers"
					label={t("requests.seasons")}
					options={seasonOptions}
				/>
			)}
			{options.canRequest4k && (
				<SwitchField
					control={control}
					name="is4k"
					label={t("requests.requestIn4k")}
				/>
			)}
			<ActionButton
				action={{ ...createAction, run: () => submitForm() }}
				variant="primary"
			/>
			<Text variant="caption" tone="secondary" isCentered>
				{t("requests.autoApproved")}
			</Text>
		</>
	);
}

export function CreateRequestSheet({
	connectionId,
	candidate,
}: CandidateProps) {
	const { t } = useTranslation();
	const state = useResource(getRequestOptionsResource(connectionId, candidate));
	const { overview } = candidate.title;
	return (
		<Sheet title={t(`requests.createTitles.${candidate.mediaType}`)}>
			<VStack>
				<CandidateRow connectionId={connectionId} candidate={candidate} />
				{overview ? (
					<Text tone="secondary" numberOfLines={4}>
						{overview}
					</Text>
				) : null}
			</VStack>
			<ResourceView state={state}>
				{(options) => (
					<RequestForm
						connectionId={connectionId}
						candidate={candidate}
						options={options}
					/>
				)}
			</ResourceView>
		</Sheet>
	);
}
