import {
	downloadProtocols,
	emptyReleaseFilters,
	type Release,
	type ReleaseFilters,
} from "@palmrack/models";
import { compact, union, xor } from "es-toolkit";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSheet, useSheetDiscardGuard } from "../../hooks/use-sheet";
import { Button } from "../../primitives/button";
import { HStack, VStack } from "../../primitives/stack";
import { Chip } from "../controls/control-bar";
import { createResolver } from "../form/create-resolver";
import { Field, type FieldBinding } from "../form/field";
import { SegmentedField } from "../form/select-field";
import { TextField } from "../form/text-field";
import { Sheet } from "../sheet/sheet";
import {
	type ReleaseFilterFormValues,
	releaseFilterFormSchema,
	toFormValues,
} from "./release-filter-form";

interface ChipsFieldProps<Output>
	extends FieldBinding<ReleaseFilterFormValues, string[], Output> {
	label: string;
	options: string[];
}

function ChipsField<Output>({
	control,
	name,
	label,
	options,
}: ChipsFieldProps<Output>) {
	const { field } = useController({ control, name });
	if (options.length === 0) {
		return null;
	}
	return (
		<Field label={label}>
			<HStack isWrapping style={{ rowGap: 0 }}>
				{options.map((option) => (
					<Chip
						key={option}
						label={option}
						isSelected={field.value.includes(option)}
						onPress={() => field.onChange(xor(field.value, [option]))}
					/>
				))}
			</HStack>
		</Field>
	);
}

function getResolution(option: string): number {
	return Number(/(\d+)[pi]\b/.exec(option)?.[1] ?? 0);
}

/** A remembered `selection` can hold values that this search lacks, and they must stay removable. */
function listOptions(
	values: (string | undefined)[],
	selection: string[],
): string[] {
	const options = union(compact(values), selection).sort();
	return options.sort(
		(left, right) => getResolution(right) - getResolution(left),
	);
}

interface ReleaseFilterSheetProps {
	releases: Release[];
	filters: ReleaseFilters;
	onChange(filters: ReleaseFilters): void;
}

export function ReleaseFilterSheet({
	releases,
	filters,
	onChange,
}: ReleaseFilterSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { control, handleSubmit } = useForm({
		resolver: createResolver(releaseFilterFormSchema),
		defaultValues: toFormValues(filters),
	});
	useSheetDiscardGuard(useFormState({ control }).isDirty);

	const qualities = releases.map(({ quality }) => quality);
	const indexers = releases.map(({ indexer }) => indexer);
	const protocolOptions = downloadProtocols.map((protocol) => ({
		value: protocol,
		label: t(`releases.protocols.${protocol}`),
	}));
	const applyFilters = (nextFilters: ReleaseFilters) => {
		closeSheet();
		onChange(nextFilters);
	};

	return (
		<Sheet title={t("releases.filterTitle")}>
			<ChipsField
				control={control}
				name="qualities"
				label={t("releases.quality")}
				options={listOptions(qualities, filters.qualities)}
			/>
			<ChipsField
				control={control}
				name="indexers"
				label={t("releases.indexer")}
				options={listOptions(indexers, filters.indexers)}
			/>
			<SegmentedField
				control={control}
				name="protocol"
				label={t("releases.protocol")}
				options={[{ value: "all", label: t("common.all") }, ...protocolOptions]}
			/>
			<HStack align="flex-start">
				{(["minSizeBytes", "maxSizeBytes"] as const).map((name) => (
					<VStack key={name} isFlexible>
						<TextField
							control={control}
							name={name}
							label={t(`releases.${name}`)}
							placeholder={t("releases.noLimit")}
							keyboardType="decimal-pad"
						/>
					</VStack>
				))}
			</HStack>
			<TextField
				control={control}
				name="minSeeders"
				label={t("releases.minSeeders")}
				hint={t("releases.minSeedersHint")}
				placeholder={t("releases.noLimit")}
				keyboardType="number-pad"
			/>
			<HStack isWrapping>
				<Button
					label={t("releases.clearFilters")}
					isFlexible
					onPress={() => applyFilters(emptyReleaseFilters)}
				/>
				<Button
					label={t("releases.applyFilters")}
					variant="primary"
					isFlexible
					onPress={handleSubmit(applyFilters)}
				/>
			</HStack>
		</Sheet>
	);
}
