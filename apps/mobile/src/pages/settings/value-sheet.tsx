import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { createResolver } from "../../components/form/create-resolver";
import { TextField } from "../../components/form/text-field";
import { Sheet } from "../../components/sheet/sheet";
import { useSheet } from "../../hooks/use-sheet";
import { Button } from "../../primitives/button";
import type { TextInputProps } from "../../primitives/text-input";

interface ValueSheetProps extends Pick<TextInputProps, "keyboardType"> {
	title: string;
	label: string;
	hint?: string;
	initialText: string;
	/** Validates and normalises the typed text. */
	schema: v.GenericSchema<string>;
	onSave(text: string): void;
}

/** A sheet that edits one typed preference. */
export function ValueSheet({
	title,
	initialText,
	schema,
	onSave,
	...fieldProps
}: ValueSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { control, handleSubmit } = useForm({
		defaultValues: { text: initialText },
		resolver: createResolver(v.object({ text: schema })),
	});
	const saveValue = handleSubmit(({ text }) => {
		onSave(text);
		closeSheet();
	});
	return (
		<Sheet title={title}>
			<TextField
				control={control}
				name="text"
				onSubmitEditing={() => saveValue()}
				{...fieldProps}
			/>
			<Button label={t("common.save")} variant="primary" onPress={saveValue} />
		</Sheet>
	);
}
