import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";

interface FingerprintProps {
	label: string;
	fingerprint: string;
	tone?: Tone;
}

export function Fingerprint({ label, fingerprint, tone }: FingerprintProps) {
	return (
		<VStack gap={0.5}>
			<Text variant="captionLabel" tone="secondary">
				{label}
			</Text>
			<Text variant="monospace" tone={tone} selectable>
				{fingerprint}
			</Text>
		</VStack>
	);
}
