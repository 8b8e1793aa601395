import { ServiceError } from "@palmrack/api";
import { formatBytes } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useGoHomeAction } from "../../actions/navigation";
import { EmptyState } from "../../components/empty-state";
import { IconTile } from "../../components/icon-tile";
import { ListSkeleton } from "../../components/resource/list-skeleton";
import { Row } from "../../components/row";
import { Screen } from "../../components/screen/screen";
import { ScrollPage } from "../../components/screen/scroll-page";
import { RowGroup } from "../../components/section";
import { FileIcon, LinkIcon } from "../../primitives/icons";
import { describeError } from "../../runtime/describe-error";
import { ClientChoice } from "./client-choice";
import {
	type IncomingDownload,
	useIncomingDownload,
} from "./use-incoming-download";

function DownloadSummary({ source, name }: IncomingDownload) {
	const { t } = useTranslation();
	const isFile = source.type === "file";
	return (
		<RowGroup>
			<Row
				title={name || t("links.unnamedDownload")}
				titleLineCount={4}
				subtitle={
					isFile ? formatBytes(source.file.bytes.length) : t("links.magnetLink")
				}
				leading={<IconTile icon={isFile ? FileIcon : LinkIcon} size={44} />}
			/>
		</RowGroup>
	);
}

/** `uri` is a magnet link, or a file that another app opened with this one. */
export function DownloadLinkPage({ uri }: { uri: string }) {
	const { t } = useTranslation();
	const goHomeAction = useGoHomeAction();
	const { download, error, isSettled } = useIncomingDownload(uri);
	const failureMessage =
		error instanceof ServiceError
			? describeError(error)
			: t(error ? "links.unreadableFile" : "links.unsupportedFile");
	return (
		<Screen title={t("downloads.add.title")} hasServicesButton={false}>
			<ScrollPage>
				{!isSettled && <ListSkeleton rowCount={3} shape="square" />}
				{isSettled && !download && (
					<EmptyState
						icon={FileIcon}
						tone="error"
						title={t("links.fileFailedTitle")}
						message={failureMessage}
						action={goHomeAction}
					/>
				)}
				{download && (
					<>
						<DownloadSummary {...download} />
						<ClientChoice {...download} />
					</>
				)}
			</ScrollPage>
		</Screen>
	);
}
