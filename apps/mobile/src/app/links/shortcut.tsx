import { useLocalSearchParams } from "expo-router";
import { AfterUnlock } from "../../pages/links/after-unlock";
import { ShortcutRedirect } from "../../pages/links/redirects";
import type { ShortcutId } from "../../runtime/link-routing";

export default function ShortcutLinkRoute() {
	const { id, term } = useLocalSearchParams<{
		id: ShortcutId;
		term?: string;
	}>();
	return (
		<AfterUnlock>
			<ShortcutRedirect id={id} term={term} />
		</AfterUnlock>
	);
}
