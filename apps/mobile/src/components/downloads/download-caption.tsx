import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";

interface DownloadCaptionProps {
	/** From `splitReleaseName`. */
	tags?: string;
	status: string;
	/** The colour of `status`. */
	tone: Tone;
	facts: string;
	errorMessage?: string;
}

/** The lines under the title of a queue or history row. */
export function DownloadCaption({
	tags,
	status,
	tone,
	facts,
	errorMessage,
}: DownloadCaptionProps) {
	return (
		<VStack gap={0.25}>
			{tags ? (
				<Text variant="caption" tone="secondary" numberOfLines={1}>
					{tags}
				</Text>
			) : null}
			<Text variant="caption" tone="secondary" isNumeric>
				<Text variant="captionLabel" tone={tone} isNumeric>
					{status}
				</Text>
				{facts ? ` · ${facts}` : null}
			</Text>
			{errorMessage ? (
				<Text variant="caption" tone="error" numberOfLines={3}>
					{errorMessage}
				</Text>
			) : null}
		</VStack>
	);
}
