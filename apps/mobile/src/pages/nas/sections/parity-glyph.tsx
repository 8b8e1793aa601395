import type { ParityCheck, ParityStatus } from "@palmrack/models";
import { IconTile } from "../../../components/icon-tile";
import { ShieldIcon, WarningIcon } from "../../../primitives/icons";
import type { Tone } from "../../../theme/colors";

const STATUS_TONES: Record<ParityStatus, Tone> = {
	neverRun: "secondary",
	running: "accent",
	paused: "warning",
	completed: "success",
	cancelled: "secondary",
	failed: "error",
	unknown: "secondary",
};

export function ParityGlyph({
	check,
}: {
	check: Pick<ParityCheck, "status" | "errorCount">;
}) {
	// A check with errors still has the status "completed".
	const tone = check.errorCount > 0 ? "error" : STATUS_TONES[check.status];
	return (
		<IconTile icon={tone === "error" ? WarningIcon : ShieldIcon} tone={tone} />
	);
}
