import type { PropsWithChildren } from "react";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

/** The titled content that `openSheet` takes. It scrolls when it is too tall. */
export function Sheet({
	title,
	subtitle,
	children,
}: PropsWithChildren<{ title: string; subtitle?: string }>) {
	return (
		<VStack gap={2}>
			<VStack gap={0.5}>
				<Text variant="screenTitle" role="heading">
					{title}
				</Text>
				{subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
			</VStack>
			{children}
		</VStack>
	);
}
