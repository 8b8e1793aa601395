import type { ComputeItem, ComputeState } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import {
	useRestartComputeAction,
	useStartComputeAction,
	useStopComputeAction,
} from "../../actions/compute";
import { useSheet } from "../../hooks/use-sheet";
import {
	ContainerIcon,
	LogsIcon,
	VirtualMachineIcon,
} from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { ComputeSource } from "../../queries/compute";
import type { Tone } from "../../theme/colors";
import { ActionButton } from "../action-button";
import { IconTile } from "../icon-tile";
import { Row } from "../row";
import { ContextMenu } from "../sheet/context-menu";

const STARTABLE_STATES: ComputeState[] = [
	"stopped",
	"paused",
	"crashed",
	"unknown",
];

const STATE_TONES: Record<ComputeState, Tone> = {
	running: "success",
	paused: "warning",
	restarting: "warning",
	stopping: "warning",
	stopped: "secondary",
	crashed: "error",
	unknown: "secondary",
};

interface ComputeRowProps {
	source: ComputeSource;
	item: ComputeItem;
	onOpenLogs(containerId: string): void;
}

function ComputeGlyph({ item }: { item: ComputeItem }) {
	return (
		<IconTile
			icon={item.type === "vm" ? VirtualMachineIcon : ContainerIcon}
			tone={STATE_TONES[item.state]}
		/>
	);
}

function ComputeMenu({ source, item, onOpenLogs }: ComputeRowProps) {
	const { t } = useTranslation();
	const startAction = useStartComputeAction(source, item);
	const stopAction = useStopComputeAction(source, item);
	const restartAction = useRestartComputeAction(source, item);
	const logsAction = {
		label: t("compute.logs.view"),
		icon: LogsIcon,
		run: () => onOpenLogs(item.id),
	};
	return (
		<ContextMenu
			title={item.name}
			subtitle={item.type === "vm" ? t("compute.virtualMachine") : item.image}
			leading={<ComputeGlyph item={item} />}
			groups={[
				[item.type === "container" && logsAction],
				STARTABLE_STATES.includes(item.state)
					? [startAction]
					: [restartAction, stopAction],
			]}
		/>
	);
}

export function ComputeRow(props: ComputeRowProps) {
	const { source, item, onOpenLogs } = props;
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const startAction = useStartComputeAction(source, item);
	const stopAction = useStopComputeAction(source, item);
	const action = STARTABLE_STATES.includes(item.state)
		? startAction
		: stopAction;
	const isVm = item.type === "vm";
	return (
		<Row
			title={item.name}
			leading={<ComputeGlyph item={item} />}
			trailing={
				<ActionButton
					action={action}
					icon={undefined}
					accessibilityLabel={t("compute.actionOnItem", {
						action: action.label,
						name: item.name,
					})}
					variant={action.isDestructive ? "secondary" : "primary"}
				/>
			}
			onPress={isVm ? undefined : () => onOpenLogs(item.id)}
			onOpenMenu={() => openSheet(<ComputeMenu {...props} />)}
		>
			<HStack>
				<Text variant="captionLabel" tone={STATE_TONES[item.state]}>
					{t(`compute.states.${item.state}`)}
				</Text>
				<VStack isFlexible>
					<Text variant="caption" tone="secondary" numberOfLines={1}>
						{isVm ? t("compute.virtualMachine") : item.statusText}
					</Text>
				</VStack>
			</HStack>
		</Row>
	);
}
