import { useRouter } from "expo-router";
import { useEffect } from "react";
import { isShortcutId } from "../../runtime/link-routing";
import { useDependencies } from "../../runtime/runtime-context";

/** Opens the screen of a quick action or a Siri shortcut. Mount it after the root navigator. */
export function ShortcutListener() {
	const router = useRouter();
	const { shortcuts } = useDependencies();
	useEffect(
		() =>
			shortcuts.subscribe(({ id, term }) => {
				if (isShortcutId(id)) {
					router.navigate({
						pathname: "/links/shortcut",
						params: { id, term },
					});
				}
			}),
		[shortcuts, router],
	);
	return null;
}
