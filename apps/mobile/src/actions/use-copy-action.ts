import { useTranslation } from "react-i18next";
import { CopyIcon } from "../primitives/icons";
import { showSuccessToast } from "../primitives/toast";
import type { Action } from "./action";
import { useLocalAction } from "./use-local-action";

export function useCopyAction(
	text: string,
	appearance?: Partial<Pick<Action, "label" | "icon">>,
): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("common.copy"),
		icon: CopyIcon,
		isDisabled: text === "",
		...appearance,
		async perform({ dependencies }) {
			await dependencies.clipboard.setText(text);
			showSuccessToast(t("common.copied"));
		},
	});
}
