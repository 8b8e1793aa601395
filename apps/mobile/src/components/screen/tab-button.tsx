import { useState } from "react";
import { BadgeCountListenerContext } from "../../primitives/badge";
import { Pressable, type PressableProps } from "../../primitives/pressable";

/** A tab whose accessibility value is the count of the `CountBadge` among its children. */
export function TabButton(props: PressableProps) {
	const [badgeCount, setBadgeCount] = useState<number>();
	return (
		<BadgeCountListenerContext value={setBadgeCount}>
			<Pressable
				role="tab"
				aria-valuetext={badgeCount ? String(badgeCount) : undefined}
				{...props}
			/>
		</BadgeCountListenerContext>
	);
}
