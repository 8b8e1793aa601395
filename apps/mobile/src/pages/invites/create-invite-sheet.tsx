import type { InviteOptions } from "@palmrack/models";
import { useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useOpenWebAppAction } from "../../actions/connections";
import { useCreateInviteAction } from "../../actions/invites";
import { ActionButton } from "../../components/action-button";
import { EmptyState } from "../../components/empty-state";
import { CheckboxListField } from "../../components/form/checkbox-list-field";
import { createResolver } from "../../components/form/create-resolver";
import { SegmentedField } from "../../components/form/select-field";
import { TextField } from "../../components/form/text-field";
import { ResourceView } from "../../components/resource/resource-view";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Sheet } from "../../components/sheet/sheet";
import { useSheet, useSheetDiscardGuard } from "../../hooks/use-sheet";
import { LibraryIcon } from "../../primitives/icons";
import { getInviteOptionsResource } from "../../queries/invites";
import { useResource } from "../../queries/use-resource";
import {
	createInviteFormSchema,
	getDefaultInviteValues,
	getInviteFieldOptions,
} from "./invite-form";
import { ShareInviteSheet } from "./share-invite-sheet";

function InviteForm({
	connection,
	options,
}: ConnectionProps & { options: InviteOptions }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { control, handleSubmit } = useForm({
		resolver: createResolver(createInviteFormSchema(options)),
		defaultValues: getDefaultInviteValues(options),
	});
	useSheetDiscardGuard(useFormState({ control }).isDirty);
	const usage = useWatch({ control, name: "usage" });
	const createAction = useCreateInviteAction(connection.id, (invite) =>
		openSheet(<ShareInviteSheet connection={connection} invite={invite} />),
	);
	const submitForm = handleSubmit(createAction.run);
	const fieldOptions = getInviteFieldOptions(options);
	return (
		<>
			<SegmentedField
				control={control}
				name="expiry"
				label={t("invites.expiry")}
				options={fieldOptions.expiry}
			/>
			<SegmentedField
				control={control}
				name="usage"
				label={t("invites.usageLimit")}
				hint={t(`invites.usageHints.${usage}`)}
				options={fieldOptions.usage}
			/>
			{usage === "limited" && (
				<TextField
					control={control}
					name="groupSize"
					label={t("invites.groupSize")}
					keyboardType="number-pad"
					returnKeyType="done"
				/>
			)}
			<CheckboxListField
				control={control}
				name="libraryIds"
				label={t("invites.libraries")}
				options={fieldOptions.libraryIds}
			/>
			<ActionButton
				action={{ ...createAction, run: () => submitForm() }}
				variant="primary"
			/>
		</>
	);
}

export function CreateInviteSheet({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const state = useResource(getInviteOptionsResource(connection.id));
	const openWebAppAction = useOpenWebAppAction(connection);
	return (
		<Sheet title={t("invites.new")}>
			<ResourceView state={state}>
				{(options) =>
					options.servers.length > 0 ? (
						<InviteForm connection={connection} options={options} />
					) : (
						<EmptyState
							icon={LibraryIcon}
							title={t("invites.noLibrariesTitle")}
							message={t("invites.noLibrariesMessage")}
							action={openWebAppAction}
						/>
					)
				}
			</ResourceView>
		</Sheet>
	);
}
