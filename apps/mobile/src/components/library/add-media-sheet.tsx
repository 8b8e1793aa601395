import {
	type AddMediaChoices,
	type AddMediaOptions,
	addMediaChoicesSchema,
	type LookupResult,
	resolveAddMediaChoices,
} from "@palmrack/models";
import { getAddMediaChoicesAtom } from "@palmrack/state";
import { formatBytes, joinFacts } from "@palmrack/utils";
import { useAtomValue } from "jotai";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAddItemAction } from "../../actions/library/items";
import { useSheet } from "../../hooks/use-sheet";
import { toProfileOptions } from "../../labels/library";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { getAddOptionsResource } from "../../queries/library/items";
import { useResource } from "../../queries/use-resource";
import { ActionButton } from "../action-button";
import { createResolver } from "../form/create-resolver";
import { SelectField } from "../form/select-field";
import { SwitchField } from "../form/switch-field";
import { Notice } from "../notice";
import { ResourceView } from "../resource/resource-view";
import { Sheet } from "../sheet/sheet";

const OVERVIEW_LINE_COUNT = 4;

interface AddMediaSheetProps {
	connectionId: string;
	result: LookupResult;
}

interface AddMediaFormProps extends AddMediaSheetProps {
	options: AddMediaOptions;
	defaultValues: AddMediaChoices;
}

function AddMediaForm({
	connectionId,
	result,
	options,
	defaultValues,
}: AddMediaFormProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { control, handleSubmit } = useForm({
		defaultValues,
		resolver: createResolver(addMediaChoicesSchema),
	});
	const addAction = useAddItemAction(connectionId, result, closeSheet);
	const rootFolderOptions = options.rootFolders.map(({ path, freeBytes }) => ({
		value: path,
		label: path,
		description:
			freeBytes === undefined
				? undefined
				: t("library.freeSpace", { size: formatBytes(freeBytes) }),
	}));
	const monitorOptions = options.monitorOptions.map((value) => ({
		value,
		label: t(`library.add.monitorOptions.${value}`),
	}));
	return (
		<VStack gap={1.5}>
			<SelectField
				control={control}
				name="qualityProfileId"
				label={t("library.qualityProfile")}
				options={toProfileOptions(options.qualityProfiles)}
			/>
			{options.metadataProfiles && (
				<SelectField
					control={control}
					name="metadataProfileId"
					label={t("library.add.metadataProfile")}
					options={toProfileOptions(options.metadataProfiles)}
				/>
			)}
			<SelectField
				control={control}
				name="rootFolderPath"
				label={t("library.add.rootFolder")}
				options={rootFolderOptions}
			/>
			<SelectField
				control={control}
				name="monitorOption"
				label={t("library.monitor")}
				options={monitorOptions}
			/>
			{options.seriesTypes && (
				<SelectField
					control={control}
					name="seriesType"
					label={t("library.add.seriesType")}
					options={options.seriesTypes.map((value) => ({
						value,
						label: t(`library.add.seriesTypes.${value}.label`),
						description: t(`library.add.seriesTypes.${value}.description`),
					}))}
				/>
			)}
			<SwitchField
				control={control}
				name="shouldSearch"
				label={t("library.add.searchOnAdd")}
			/>
			<ActionButton
				action={{
					...addAction,
					run: () => handleSubmit((choices) => addAction.run(choices))(),
				}}
				variant="primary"
			/>
		</VStack>
	);
}

export function AddMediaSheet({ connectionId, result }: AddMediaSheetProps) {
	const { t } = useTranslation();
	const addOptions = useResource(getAddOptionsResource(connectionId));
	const lastChoices = useAtomValue(getAddMediaChoicesAtom(connectionId));
	return (
		<Sheet
			title={result.title}
			subtitle={joinFacts(result.year, result.disambiguation)}
		>
			{result.overview ? (
				<Text numberOfLines={OVERVIEW_LINE_COUNT}>{result.overview}</Text>
			) : null}
			<ResourceView state={addOptions}>
				{(options) => {
					const defaultValues = resolveAddMediaChoices(options, lastChoices);
					return defaultValues ? (
						<AddMediaForm
							connectionId={connectionId}
							result={result}
							options={options}
							defaultValues={defaultValues}
						/>
					) : (
						<Notice tone="warning" message={t("library.add.noOptions")} />
					);
				}}
			</ResourceView>
		</Sheet>
	);
}
