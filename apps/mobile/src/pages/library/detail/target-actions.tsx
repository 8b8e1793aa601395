import type { LibraryTarget } from "@palmrack/models";
import type { Action } from "../../../actions/action";
import { useToggleMonitoredAction } from "../../../actions/library/monitoring";
import { useSearchAction } from "../../../actions/library/search";
import {
	ActionButton,
	ActionIconButton,
} from "../../../components/action-button";
import { MonitoredIcon, UnmonitoredIcon } from "../../../primitives/icons";

interface TargetProps {
	connectionId: string;
	target: LibraryTarget;
	title: string;
	isMonitored: boolean;
}

/** Its icon shows the current state, and its label names the change. */
export function MonitorButton({
	connectionId,
	target,
	title,
	isMonitored,
	isFilled,
}: TargetProps & { isFilled?: boolean }) {
	const action = useToggleMonitoredAction(connectionId, target, isMonitored);
	return (
		<ActionIconButton
			action={action}
			label={`${action.label} ${title}`}
			tone={isMonitored ? "accent" : "secondary"}
			icon={isMonitored ? MonitoredIcon : UnmonitoredIcon}
			isBold={isMonitored}
			isFilled={isFilled}
		/>
	);
}

/** The row of actions in the header of an item or a group. */
export function TargetActions({
	manualSearchAction,
	...props
}: TargetProps & { manualSearchAction: Action }) {
	const searchAction = useSearchAction(
		props.connectionId,
		props.target,
		props.title,
	);
	return (
		<>
			<ActionButton action={searchAction} variant="primary" />
			<ActionButton action={manualSearchAction} />
			<MonitorButton {...props} isFilled />
		</>
	);
}
