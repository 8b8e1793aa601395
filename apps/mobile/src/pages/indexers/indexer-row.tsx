import {
	getIndexerState,
	type Indexer,
	type IndexerState,
	type IndexerTestResult,
} from "@palmrack/models";
import { formatTimestamp, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Switch } from "react-native-paper";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "../../actions/action";
import {
	type TestResultsHandler,
	useSetIndexerEnabledAction,
	useTestIndexerAction,
} from "../../actions/indexers";
import { ActionIconButton } from "../../components/action-button";
import { IconTile } from "../../components/icon-tile";
import { Row } from "../../components/row";
import { ErrorIcon, TorrentIcon, UsenetIcon } from "../../primitives/icons";
import { Pressable } from "../../primitives/pressable";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";

export const stateTones: Record<IndexerState, Tone> = {
	working: "success",
	failing: "error",
	disabled: "secondary",
};

function ActionSwitch({
	action,
	value,
}: {
	action: Action<boolean>;
	value: boolean;
}) {
	return (
		<Pressable
			role="switch"
			aria-label={action.label}
			aria-checked={value}
			disabled={action.isDisabled}
			onPress={() => action.run(!value)}
			style={styles.touchTarget}
		>
			<View aria-hidden style={styles.indicator}>
				<Switch value={value} />
			</View>
		</Pressable>
	);
}

function TestResultText({
	result: { failure },
}: {
	result: IndexerTestResult;
}) {
	const { t } = useTranslation();
	return (
		<Text
			variant="caption"
			tone={failure ? "error" : "success"}
			aria-live="polite"
		>
			{failure
				? joinFacts(t("indexers.testFailed"), failure.detail)
				: t("indexers.testPassed")}
		</Text>
	);
}

interface IndexerRowProps {
	connectionId: string;
	indexer: Indexer;
	testResult: IndexerTestResult | undefined;
	onTestResults: TestResultsHandler;
}

export function IndexerRow({
	connectionId,
	indexer,
	testResult,
	onTestResults,
}: IndexerRowProps) {
	const { t } = useTranslation();
	const setEnabledAction = useSetIndexerEnabledAction(connectionId, indexer);
	const testAction = useTestIndexerAction(connectionId, indexer, onTestResults);
	const { name, protocol, privacy, retryAt, isEnabled } = indexer;
	const state = getIndexerState(indexer);
	const protocolIcon = protocol === "usenet" ? UsenetIcon : TorrentIcon;
	return (
		<Row
			title={name}
			subtitle={joinFacts(
				t(`releases.protocols.${protocol}`),
				privacy && t(`indexers.privacy.${privacy}`),
			)}
			leading={
				<IconTile
					icon={state === "failing" ? ErrorIcon : protocolIcon}
					tone={stateTones[state]}
				/>
			}
			trailing={
				<>
					<ActionIconButton action={testAction} tone="secondary" />
					<ActionSwitch action={setEnabledAction} value={isEnabled} />
				</>
			}
		>
			{isEnabled && retryAt !== undefined && (
				<Text variant="caption" tone="error">
					{t("indexers.failing", { time: formatTimestamp(retryAt) })}
				</Text>
			)}
			{testResult && <TestResultText result={testResult} />}
		</Row>
	);
}

const styles = StyleSheet.create((theme) => ({
	touchTarget: {
		justifyContent: "center",
		minWidth: theme.layout.touchTarget,
		minHeight: theme.layout.touchTarget,
	},
	indicator: { pointerEvents: "none" },
}));
