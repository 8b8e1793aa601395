import { xor } from "es-toolkit";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "../../primitives/button";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import {
	confirmationAtom,
	type PendingConfirmation,
} from "../../runtime/overlays";
import { OptionRow } from "../controls/option-row";
import { Scrim } from "./scrim";

function ConfirmationDialog({
	confirmation,
}: {
	confirmation: PendingConfirmation;
}) {
	const { t } = useTranslation();
	const { title, message, code, verb, isDestructive, options, resolve } =
		confirmation;
	const [checkedOptionIds, setCheckedOptionIds] = useState<string[]>([]);
	const cancelConfirmation = () => resolve(undefined);
	useEffect(() => Keyboard.dismiss(), []);
	return (
		<View
			testID="confirmation"
			accessibilityViewIsModal
			onAccessibilityEscape={cancelConfirmation}
			style={styles.overlay}
		>
			<Scrim onDismiss={cancelConfirmation} />
			<ScrollView role="alertdialog" bounces={false} style={styles.dialog}>
				<View style={styles.content}>
					<VStack gap={1}>
						<Text variant="sectionTitle" role="heading">
							{title}
						</Text>
						<Text tone="secondary">{message}</Text>
						{code !== undefined && (
							<Text variant="monospace" selectable>
								{code}
							</Text>
						)}
						{options?.map(({ id, label }) => (
							<OptionRow
								key={id}
								type="checkbox"
								label={label}
								isSelected={checkedOptionIds.includes(id)}
								onPress={() => setCheckedOptionIds(xor(checkedOptionIds, [id]))}
							/>
						))}
					</VStack>
					<VStack gap={1}>
						<Button
							label={verb}
							variant={isDestructive ? "destructive" : "primary"}
							onPress={() => resolve(checkedOptionIds)}
						/>
						<Button label={t("common.cancel")} onPress={cancelConfirmation} />
					</VStack>
				</View>
			</ScrollView>
		</View>
	);
}

export function ConfirmationHost() {
	const confirmation = useAtomValue(confirmationAtom);
	return confirmation ? (
		<ConfirmationDialog key={confirmation.title} confirmation={confirmation} />
	) : null;
}

const styles = StyleSheet.create((theme) => ({
	overlay: {
		...StyleSheet.absoluteFillObject,
		alignItems: "center",
		justifyContent: "center",
	},
	dialog: {
		flexGrow: 0,
		width: "86%",
		maxWidth: 400,
		maxHeight: "80%",
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.raisedSurface,
	},
	content: { gap: theme.spacing(3), padding: theme.spacing(3) },
}));
