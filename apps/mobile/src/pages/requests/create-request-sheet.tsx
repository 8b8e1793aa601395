import { isSeasonRequested, type MediaRequestOptions } from "@palmrack/models";
import { joinFacts } from "@palmrack/utils";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { useCreateRequestAction } from "../../actions/media-requests";
import { ActionButton } from "../../components/action-button";
import { SwitchRow } from "../../components/controls/switch-row";
import { CheckboxListField } from "../../components/form/checkbox-list-field";
import { createResolver } from "../../components/form/create-resolver";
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
	const listUnrequestedSeasonNumbers = (is4k: boolean) =>
		options.seasons
			.filter((season) => !isSeasonRequested(season, is4k))
			.map(({ seasonNumber }) => seasonNumber);
	const { control, handleSubmit, resetField } = useForm({
		resolver: createResolver(schema),
		defaultValues: {
			is4k: false,
			seasonNumbers: listUnrequestedSeasonNumbers(false),
		},
	});
	const { isDirty, dirtyFields } = useFormState({ control });
	useSheetDiscardGuard(isDirty);
	const { field: is4kField } = useController({ control, name: "is4k" });
	const changeQuality = (is4k: boolean) => {
		is4kField.onChange(is4k);
		if (!dirtyFields.seasonNumbers) {
			resetField("seasonNumbers", {
				defaultValue: listUnrequestedSeasonNumbers(is4k),
			});
		}
	};
	const createAction = useCreateRequestAction(connectionId, candidate);
	const submitForm = handleSubmit((values) =>
		createAction.run({ mediaType, tmdbId, ...values }),
	);
	const seasonOptions = options.seasons.map((season) => ({
		value: season.seasonNumber,
		label: describeSeason(season.seasonNumber),
		description: joinFacts(
			t("requests.episodeCount", { count: season.episodeCount }),
			isSeasonRequested(season, is4kField.value) &&
				t("requests.alreadyRequested"),
		),
	}));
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
				<SwitchRow
					label={t("requests.requestIn4k")}
					value={is4kField.value}
					onChange={changeQuality}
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
