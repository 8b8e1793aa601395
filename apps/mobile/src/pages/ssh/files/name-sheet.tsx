import { isValidFileName } from "@palmrack/api";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import type { Action } from "../../../actions/action";
import { ActionButton } from "../../../components/action-button";
import { createResolver } from "../../../components/form/create-resolver";
import { TextField } from "../../../components/form/text-field";
import { Sheet } from "../../../components/sheet/sheet";
import { useSheet, useSheetDiscardGuard } from "../../../hooks/use-sheet";

interface NameSheetProps {
	title: string;
	path: string;
	defaultName: string;
	action: Action<string>;
}

/** Asks for the name of a file or directory. */
export function NameSheet({
	title,
	path,
	defaultName,
	action,
}: NameSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const nameSchema = v.pipe(
		v.string(),
		v.trim(),
		v.nonEmpty(t("common.required")),
		v.check(isValidFileName, t("ssh.files.invalidName")),
	);
	const { control, handleSubmit } = useForm({
		defaultValues: { name: defaultName },
		resolver: createResolver(v.object({ name: nameSchema })),
	});
	useSheetDiscardGuard(useFormState({ control }).isDirty);
	const submitForm = () =>
		handleSubmit(({ name }) =>
			name === defaultName ? closeSheet() : action.run(name),
		)();
	return (
		<Sheet title={title} subtitle={path}>
			<TextField
				control={control}
				name="name"
				label={t("ssh.files.name")}
				autoFocus
				returnKeyType="done"
				onSubmitEditing={submitForm}
			/>
			<ActionButton action={{ ...action, run: submitForm }} variant="primary" />
		</Sheet>
	);
}
