import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../primitives/button";
import { VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";

/** An artist's biography can fill several screens. */
const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 4;

export function Overview({ text }: { text: string }) {
	const { t } = useTranslation();
	const [isExpanded, setIsExpanded] = useState(false);
	const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;
	return (
		<VStack>
			<Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
				{text}
			</Text>
			{isCollapsed && (
				<Button
					label={t("library.readMore")}
					variant="plain"
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</VStack>
	);
}
