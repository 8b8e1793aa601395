import type { OwnedServer } from "@palmrack/api";
import type { EditorSectionProps } from "../sections/section-props";

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

export function fillToken(
	{ form, target }: EditorSectionProps,
	token: string,
): void {
	form.setValue("authType", target.definition.authTypes[0], AS_USER_INPUT);
	form.setValue("secret", token, AS_USER_INPUT);
}

export function fillServer(
	editor: EditorSectionProps,
	{ primaryUrl, fallbackUrl = "", token }: OwnedServer,
): void {
	editor.form.setValue("primaryUrl", primaryUrl, AS_USER_INPUT);
	editor.form.setValue("fallbackUrl", fallbackUrl, AS_USER_INPUT);
	fillToken(editor, token);
}
