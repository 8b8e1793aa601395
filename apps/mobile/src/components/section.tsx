import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { StyleSheet } from "react-native-unistyles";
import { HStack, VStack } from "../primitives/stack";
import { Text } from "../primitives/text";

interface SectionProps {
	title: string;
	/** A line of explanation under the title. */
	caption?: string;
	trailing?: ReactNode;
}

export function Section({
	title,
	caption,
	trailing,
	children,
}: PropsWithChildren<SectionProps>) {
	return (
		<VStack gap={1.5}>
			<HStack>
				<VStack isFlexible>
					<Text variant="sectionTitle" role="heading">
						{title}
					</Text>
					{caption ? (
						<Text variant="caption" tone="secondary">
							{caption}
						</Text>
					) : null}
				</VStack>
				{trailing}
			</HStack>
			{children}
		</VStack>
	);
}

/** A list's `ItemSeparatorComponent`. It drops the props that lists pass. */
export function Separator() {
	return <Divider />;
}

/** Puts a hairline between its children. */
export function DividedList({ children }: PropsWithChildren) {
	return (
		<View>
			{Children.map(Children.toArray(children), (child, index) => (
				<>
					{index > 0 && <Divider />}
					{child}
				</>
			))}
		</View>
	);
}

/** A card of rows with hairlines between them. */
export function RowGroup({ children }: PropsWithChildren) {
	return (
		<View style={styles.group}>
			<DividedList>{children}</DividedList>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	group: {
		paddingHorizontal: theme.spacing(2),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
}));
