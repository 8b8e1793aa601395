import { isValidSpeedLimit } from "@palmrack/models";
import { formatSpeed } from "@palmrack/utils";
import i18next from "i18next";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { useSetSpeedLimitAction } from "../../actions/downloads/queue-actions";
import { ActionButton } from "../../components/action-button";
import { Chip } from "../../components/controls/control-bar";
import { createResolver } from "../../components/form/create-resolver";
import { TextField } from "../../components/form/text-field";
import { Sheet } from "../../components/sheet/sheet";
import { useSheet, useSheetDiscardGuard } from "../../hooks/use-sheet";
import { HStack } from "../../primitives/stack";

const PRESET_LIMITS_KILOBYTES = [0, 512, 1024, 5120, 10_240, 25_600];

const formSchema = v.object({
	limit: v.pipe(
		v.string(),
		v.trim(),
		v.check(
			(text) => /^\d+$/.test(text) && isValidSpeedLimit(Number(text)),
			() => i18next.t("downloads.speedLimit.invalid"),
		),
		v.transform(Number),
	),
});

export function formatSpeedLimit(limitKilobytes: number): string {
	return limitKilobytes > 0
		? formatSpeed(limitKilobytes * 1024)
		: i18next.t("downloads.speedLimit.unlimited");
}

interface SpeedLimitSheetProps {
	connectionId: string;
	limitKilobytes: number;
}

export function SpeedLimitSheet({
	connectionId,
	limitKilobytes,
}: SpeedLimitSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { control, handleSubmit } = useForm({
		resolver: createResolver(formSchema),
		defaultValues: { limit: String(limitKilobytes) },
	});
	const { field } = useController({ control, name: "limit" });
	useSheetDiscardGuard(useFormState({ control }).isDirty);
	const setLimitAction = useSetSpeedLimitAction(connectionId, {
		onSuccess: closeSheet,
	});
	const submitForm = handleSubmit(({ limit }) => setLimitAction.run(limit));
	return (
		<Sheet title={t("downloads.speedLimit.title")}>
			<HStack isWrapping style={{ rowGap: 0 }}>
				{PRESET_LIMITS_KILOBYTES.map((preset) => (
					<Chip
						key={preset}
						label={formatSpeedLimit(preset)}
						isSelected={field.value === String(preset)}
						onPress={() => field.onChange(String(preset))}
					/>
				))}
			</HStack>
			<TextField
				control={control}
				name="limit"
				label={t("downloads.speedLimit.field")}
				hint={t("downloads.speedLimit.hint")}
				keyboardType="number-pad"
				selectTextOnFocus
			/>
			<ActionButton
				action={{ ...setLimitAction, run: () => submitForm() }}
				variant="primary"
			/>
		</Sheet>
	);
}
