import type { Action } from "../../actions/action";
import { IconTile } from "../../components/icon-tile";
import { Row } from "../../components/row";

export function SettingsRow({
	label,
	icon,
	run,
	isDestructive,
	subtitle,
}: Action & { subtitle?: string }) {
	return (
		<Row
			title={label}
			subtitle={subtitle}
			leading={
				<IconTile
					icon={icon}
					tone={isDestructive ? "error" : "accent"}
					size={36}
				/>
			}
			hasChevron
			onPress={run}
		/>
	);
}
