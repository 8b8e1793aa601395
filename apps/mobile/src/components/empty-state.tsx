import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "../actions/action";
import type { IconGlyph } from "../primitives/icon";
import { VStack } from "../primitives/stack";
import { Text } from "../primitives/text";
import type { Tone } from "../theme/colors";
import { ActionButton } from "./action-button";
import { IconTile } from "./icon-tile";

export interface EmptyStateProps {
	icon: IconGlyph;
	title: string;
	/** Says what to do next. */
	message?: string;
	tone?: Tone;
	action?: Action;
	children?: ReactNode;
}

export function EmptyState({
	icon,
	title,
	message,
	tone,
	action,
	children,
}: EmptyStateProps) {
	return (
		<View style={styles.container}>
			<IconTile icon={icon} tone={tone} size={72} />
			<VStack gap={1}>
				<Text variant="sectionTitle" role="heading" isCentered>
					{title}
				</Text>
				{message ? (
					<Text tone="secondary" isCentered>
						{message}
					</Text>
				) : null}
			</VStack>
			{action && <ActionButton action={action} variant="primary" />}
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: {
		flexGrow: 1,
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing(2),
		width: "100%",
		maxWidth: 400,
		paddingHorizontal: theme.spacing(3),
		paddingVertical: theme.spacing(6),
	},
}));
