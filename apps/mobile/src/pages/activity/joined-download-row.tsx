import type {
	DownloadItem,
	JoinedDownload,
	LibraryQueueItem,
} from "@palmrack/models";
import { joinFacts, splitReleaseName } from "@palmrack/utils";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { DownloadRow } from "../../components/downloads/download-row";
import { LibraryRowArtwork } from "../../components/library/library-artwork";
import { LibraryQueueRow } from "../../components/library/queue-row";
import { ROW_ARTWORK_WIDTH } from "../../components/row";
import { ServiceGlyph } from "../../components/services/service-glyph";
import { useConnection } from "../../hooks/use-connections";
import { describeSubject } from "../../labels/library";

interface ClientRowProps {
	clientId: string;
	item: DownloadItem;
	managerId?: string;
	queueItem?: LibraryQueueItem;
}

/** Memoized on the joined parts, which a poll keeps, while it replaces every `JoinedDownload`. */
const ClientRow = memo(function ClientRow({
	clientId,
	item,
	managerId,
	queueItem,
}: ClientRowProps) {
	const { t } = useTranslation();
	const connection = useConnection(clientId);
	if (!connection) {
		return null;
	}
	const release = splitReleaseName(item.title);
	const subject = queueItem?.subject;
	const importStatus =
		queueItem?.state === "importBlocked" &&
		t("library.queue.states.importBlocked");
	const heading =
		managerId && subject
			? {
					title: subject.title,
					tags: joinFacts(
						importStatus,
						describeSubject(subject),
						connection.name,
					),
					leading: (
						<LibraryRowArtwork
							connectionId={managerId}
							artwork={subject.poster}
						/>
					),
				}
			: {
					title: release.title,
					tags: joinFacts(connection.name, release.tags),
					leading: (
						<ServiceGlyph kind={connection.kind} size={ROW_ARTWORK_WIDTH} />
					),
				};
	return <DownloadRow connection={connection} item={item} heading={heading} />;
});

export function JoinedDownloadRow({
	download: { client, manager },
}: {
	download: JoinedDownload;
}) {
	if (client) {
		return (
			<ClientRow
				clientId={client.connectionId}
				item={client.item}
				managerId={manager?.connectionId}
				queueItem={manager?.item}
			/>
		);
	}
	return manager && <LibraryQueueRow {...manager} />;
}
