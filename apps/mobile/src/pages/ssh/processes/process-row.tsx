import type { RemoteProcess } from "@palmrack/models";
import { formatBytes, formatPercent, joinFacts } from "@palmrack/utils";
import { t } from "i18next";
import { StyleSheet } from "react-native-unistyles";
import { useKillProcessAction } from "../../../actions/ssh/processes";
import { IconTile } from "../../../components/icon-tile";
import { Row } from "../../../components/row";
import { ContextMenu } from "../../../components/sheet/context-menu";
import { useSheet } from "../../../hooks/use-sheet";
import { Card } from "../../../primitives/card";
import { CpuIcon } from "../../../primitives/icons";
import { ProgressBar } from "../../../primitives/progress-bar";
import { VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";

interface ProcessProps {
	connectionId: string;
	item: RemoteProcess;
}

function describeProcess({ pid, user, memoryBytes }: RemoteProcess): string {
	return joinFacts(
		t("ssh.processes.pid", { pid }),
		user,
		memoryBytes > 0 && formatBytes(memoryBytes),
	);
}

function ProcessMenu({ connectionId, item }: ProcessProps) {
	const actions = [
		useKillProcessAction(connectionId, item, "TERM"),
		useKillProcessAction(connectionId, item, "KILL"),
	];
	return (
		<VStack gap={1}>
			<ContextMenu
				title={item.name}
				subtitle={describeProcess(item)}
				leading={<IconTile icon={CpuIcon} size={48} />}
				groups={[actions]}
			/>
			{item.commandLine ? (
				<Card>
					<Text variant="monospace" tone="secondary" selectable>
						{item.commandLine}
					</Text>
				</Card>
			) : null}
		</VStack>
	);
}

export function ProcessRow({ connectionId, item }: ProcessProps) {
	const { openSheet } = useSheet();
	const percent = formatPercent(item.cpuUsage);
	return (
		<Row
			title={item.name}
			titleLineCount={1}
			subtitle={describeProcess(item)}
			trailing={
				<VStack
					accessible
					aria-label={t("ssh.processes.cpuUsage", { percent })}
					gap={0.5}
					style={styles.usage}
				>
					<Text variant="label" isNumeric style={styles.percent}>
						{percent}
					</Text>
					<ProgressBar
						progress={item.cpuUsage}
						tone={item.cpuUsage >= 1 ? "warning" : "accent"}
					/>
				</VStack>
			}
			onOpenMenu={() =>
				openSheet(<ProcessMenu connectionId={connectionId} item={item} />)
			}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	usage: { minWidth: theme.spacing(7) },
	percent: { textAlign: "right" },
}));
