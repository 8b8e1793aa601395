import {
	type DownloadSource,
	type FileContent,
	hasErrorReason,
} from "@palmrack/api";
import { useState } from "react";
import { useController, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useIsMounted } from "usehooks-ts";
import { useAddDownloadAction } from "../../actions/downloads/queue-actions";
import { useServiceClient } from "../../hooks/use-connections";
import { useSheet, useSheetDiscardGuard } from "../../hooks/use-sheet";
import { describeError } from "../../runtime/describe-error";
import { ActionButton } from "../action-button";
import { createResolver } from "../form/create-resolver";
import { Notice } from "../notice";
import type { ConnectionProps } from "../services/service-tab";
import { Sheet } from "../sheet/sheet";
import { createAddDownloadSchema } from "./add-download-form";
import { CategoryInput } from "./category-input";
import { SourceInput } from "./source-input";

interface AddDownloadSheetProps extends ConnectionProps {
	/** Fills the form. Nothing is sent until the user submits it. */
	initialSource?: DownloadSource;
	onAdded?(): void;
}

export function AddDownloadSheet({
	connection,
	initialSource,
	onAdded,
}: AddDownloadSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const isMounted = useIsMounted();
	const protocol =
		useServiceClient(connection)?.downloads?.protocol ?? "torrent";
	const [file, setFile] = useState(
		initialSource?.type === "file" ? initialSource.file : undefined,
	);
	const [errorMessage, setErrorMessage] = useState<string>();
	const { control, handleSubmit } = useForm({
		resolver: createResolver(
			createAddDownloadSchema(protocol, file !== undefined),
		),
		defaultValues: {
			link: initialSource?.type === "link" ? initialSource.url : "",
			category: "",
		},
	});
	const { field: categoryField } = useController({ control, name: "category" });
	useSheetDiscardGuard(useFormState({ control }).isDirty);

	const addAction = useAddDownloadAction(connection, {
		onSuccess() {
			if (isMounted()) {
				closeSheet();
				onAdded?.();
			}
		},
		onError(error) {
			setErrorMessage(
				hasErrorReason(error, "invalidInput")
					? t(`downloads.add.${protocol}.invalidFile`)
					: describeError(error, connection.authType),
			);
			// An upload can outlast the sheet, and its failure then needs the toast.
			return isMounted();
		},
	});
	const submitForm = handleSubmit(({ link, category }) => {
		setErrorMessage(undefined);
		addAction.run({
			source: file ? { type: "file", file } : { type: "link", url: link },
			category: category || undefined,
		});
	});
	const changeFile = (nextFile: FileContent | undefined) => {
		setErrorMessage(undefined);
		setFile(nextFile);
	};

	return (
		<Sheet title={t("downloads.add.title")}>
			<SourceInput
				control={control}
				protocol={protocol}
				file={file}
				onChangeFile={changeFile}
			/>
			<CategoryInput
				connection={connection}
				value={categoryField.value}
				onChange={categoryField.onChange}
			/>
			{errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
			<ActionButton
				action={{ ...addAction, run: () => submitForm() }}
				variant="primary"
			/>
		</Sheet>
	);
}
