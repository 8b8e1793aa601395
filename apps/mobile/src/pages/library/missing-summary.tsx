import { useTranslation } from "react-i18next";
import { useSearchAllMissingAction } from "../../actions/library/search";
import { ActionButton } from "../../components/action-button";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { Card } from "../../primitives/card";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

interface MissingSummaryProps {
	connectionId: string;
	missingCount: number;
	caption?: string;
}

export function MissingSummary({
	connectionId,
	missingCount,
	caption,
}: MissingSummaryProps) {
	const { t } = useTranslation();
	const { mediaType } = useMediaTraits(connectionId);
	const searchAllAction = useSearchAllMissingAction(connectionId, missingCount);
	return (
		<Card>
			<VStack gap={0.5}>
				<Text variant="screenTitle">
					{t(`library.${mediaType}.missingCount`, { count: missingCount })}
				</Text>
				{caption ? <Text tone="secondary">{caption}</Text> : null}
			</VStack>
			<ActionButton action={searchAllAction} variant="primary" />
		</Card>
	);
}
