import { useTranslation } from "react-i18next";
import { useGoHomeAction } from "../../actions/navigation";
import { EmptyState } from "../../components/empty-state";
import { Screen } from "../../components/screen/screen";
import { LinkIcon } from "../../primitives/icons";

export function NotFoundPage() {
	const { t } = useTranslation();
	const goHomeAction = useGoHomeAction();
	return (
		<Screen title={t("common.appName")}>
			<EmptyState
				icon={LinkIcon}
				title={t("fallback.notFoundTitle")}
				message={t("fallback.notFoundMessage")}
				action={goHomeAction}
			/>
		</Screen>
	);
}
