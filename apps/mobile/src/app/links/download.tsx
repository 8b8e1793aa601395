import { useRoute } from "expo-router";
import * as v from "valibot";
import { AfterUnlock } from "../../pages/links/after-unlock";
import { DownloadLinkPage } from "../../pages/links/download-link-page";

const paramsSchema = v.fallback(v.object({ uri: v.string() }), { uri: "" });

export default function DownloadLinkRoute() {
	// `useLocalSearchParams` decodes a second time, which would corrupt the escapes inside `uri`.
	const { uri } = v.parse(paramsSchema, useRoute().params);
	return (
		<AfterUnlock>
			<DownloadLinkPage key={uri} uri={uri} />
		</AfterUnlock>
	);
}
