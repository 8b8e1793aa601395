import type { Action } from "../actions/action";
import { Button, type ButtonProps } from "../primitives/button";
import { IconButton, type IconButtonProps } from "../primitives/icon-button";

export function ActionButton({
	action,
	...props
}: { action: Action } & Partial<ButtonProps>) {
	const { run, isDestructive, ...buttonProps } = action;
	return (
		<Button
			{...buttonProps}
			variant={isDestructive ? "destructive" : "secondary"}
			onPress={run}
			{...props}
		/>
	);
}

export function ActionIconButton({
	action,
	...props
}: { action: Action } & Partial<IconButtonProps>) {
	const { run, isDestructive, ...buttonProps } = action;
	return (
		<IconButton
			{...buttonProps}
			tone={isDestructive ? "error" : "text"}
			onPress={run}
			{...props}
		/>
	);
}
