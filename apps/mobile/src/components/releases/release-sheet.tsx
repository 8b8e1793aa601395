import { formatBytes, formatCount, formatDate } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { type GrabOptions, useGrabReleaseAction } from "../../actions/releases";
import { useSheet } from "../../hooks/use-sheet";
import { ActionButton } from "../action-button";
import { FactList } from "../facts";
import { Notice } from "../notice";
import { Sheet } from "../sheet/sheet";

export function ReleaseSheet(grabOptions: GrabOptions) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const {
		title,
		indexer,
		protocol,
		quality,
		sizeBytes,
		seeders,
		publishedAt,
		isRejected,
		rejections,
	} = grabOptions.release;
	const grabAction = useGrabReleaseAction(grabOptions);
	const handleGrab = () => {
		closeSheet();
		grabAction.run();
	};
	return (
		<Sheet title={t("releases.detailTitle")} subtitle={title}>
			{isRejected && (
				<Notice
					tone="warning"
					title={t("releases.rejected")}
					message={rejections.join("\n")}
				/>
			)}
			<FactList
				facts={[
					{ label: t("releases.quality"), value: quality },
					{
						label: t("releases.sortFields.sizeBytes"),
						value: sizeBytes !== undefined && formatBytes(sizeBytes),
					},
					{ label: t("releases.indexer"), value: indexer },
					{
						label: t("releases.protocol"),
						value: t(`releases.protocols.${protocol}`),
					},
					{
						label: t("releases.sortFields.seeders"),
						value: seeders !== undefined && formatCount(seeders),
					},
					{
						label: t("releases.sortFields.publishedAt"),
						value: publishedAt !== undefined && formatDate(publishedAt),
					},
				]}
			/>
			<ActionButton
				action={grabAction}
				variant="primary"
				onPress={handleGrab}
			/>
		</Sheet>
	);
}
