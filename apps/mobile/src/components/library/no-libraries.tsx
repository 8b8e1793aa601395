import { useTranslation } from "react-i18next";
import { useAddServiceAction } from "../../actions/navigation";
import { EmptyState, type EmptyStateProps } from "../empty-state";
import { ScrollPage } from "../screen/scroll-page";

/** The content of a main tab that needs a library connection and has none. */
export function NoLibraries(props: Pick<EmptyStateProps, "icon" | "message">) {
	const { t } = useTranslation();
	return (
		<ScrollPage>
			<EmptyState
				{...props}
				title={t("search.noLibrariesTitle")}
				action={useAddServiceAction()}
			/>
		</ScrollPage>
	);
}
