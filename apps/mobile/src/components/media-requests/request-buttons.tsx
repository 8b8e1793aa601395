import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import type { ActionList } from "../../actions/action";
import { ActionButton } from "../action-button";

interface RequestButtonsProps {
	actions: ActionList;
	/** Completes each button's accessibility label. */
	name: string;
}

/** Renders into the parent's row, whose width the buttons share. */
export function RequestButtons({ actions, name }: RequestButtonsProps) {
	const { t } = useTranslation();
	return compact(actions).map((action) => (
		<ActionButton
			key={action.label}
			action={action}
			variant={action.isDestructive ? "secondary" : "primary"}
			accessibilityLabel={t("requests.actionFor", {
				action: action.label,
				name,
			})}
			isFlexible
		/>
	));
}
