import { subtitleTargetSchema } from "@palmrack/models";
import { useLocalSearchParams } from "expo-router";
import * as v from "valibot";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { NotFoundPage } from "../../../../pages/shell/not-found-page";
import { SubtitleSearchPage } from "../../../../pages/subtitles/search-page";

export default function SubtitleSearchRoute() {
	const { connectionId, title, ...params } = useLocalSearchParams<{
		connectionId: string;
		title?: string;
	}>();
	const target = v.safeParse(subtitleTargetSchema, params);
	if (!target.success) {
		return <NotFoundPage />;
	}
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => (
				<SubtitleSearchPage
					connection={connection}
					target={target.output}
					title={title}
				/>
			)}
		</ConnectionGate>
	);
}
