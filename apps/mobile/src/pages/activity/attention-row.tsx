import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDismissAttentionAction } from "../../actions/attention";
import { ActionButton, ActionIconButton } from "../../components/action-button";
import {
	PROBLEM_ARTWORK_WIDTH,
	type ProblemLayoutProps,
} from "../../components/attention/problem-layout";
import { ProblemStatus } from "../../components/attention/problem-status";
import { Row } from "../../components/row";
import { Text } from "../../primitives/text";

export function AttentionRow({
	item,
	title,
	status,
	cause,
	leading,
	fixAction,
	onPress,
}: ProblemLayoutProps) {
	const { t } = useTranslation();
	const dismissAction = useDismissAttentionAction(item);
	const getLabel = (action: string) =>
		t("attention.actionFor", { action, title });
	return (
		<View>
			<Row
				title={title}
				leading={leading}
				onPress={onPress}
				trailing={
					<ActionIconButton
						action={dismissAction}
						label={getLabel(dismissAction.label)}
						tone="secondary"
					/>
				}
			>
				<ProblemStatus item={item} title={title} status={status} />
				{cause ? (
					<Text variant="caption" tone="secondary" numberOfLines={3}>
						{cause}
					</Text>
				) : null}
			</Row>
			{fixAction && (
				<View style={styles.fix}>
					<ActionButton
						action={fixAction}
						variant="secondary"
						accessibilityLabel={getLabel(fixAction.label)}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	fix: {
		alignItems: "flex-start",
		marginLeft: PROBLEM_ARTWORK_WIDTH + theme.spacing(1.5),
		marginTop: theme.spacing(-0.5),
		marginBottom: theme.spacing(1.5),
	},
}));
