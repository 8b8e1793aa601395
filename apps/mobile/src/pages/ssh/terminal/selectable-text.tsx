import { Platform, TextInput } from "react-native";
import { Text } from "../../../primitives/text";

/** On iOS a selectable `Text` can only be copied whole; a read-only field has selection handles. */
export function SelectableText({ text }: { text: string }) {
	const content = (
		<Text variant="monospace" selectable>
			{text}
		</Text>
	);
	return Platform.OS === "ios" ? (
		<TextInput multiline readOnly scrollEnabled={false}>
			{content}
		</TextInput>
	) : (
		content
	);
}
