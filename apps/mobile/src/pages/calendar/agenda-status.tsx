import type { AgendaStatus } from "@palmrack/models/src/library/agenda";
import { fileStatusAppearances } from "../../components/library/file-status";
import type { IconGlyph } from "../../primitives/icon";
import { DownloadIcon, WarningIcon } from "../../primitives/icons";
import type { Tone } from "../../theme/colors";

export const agendaStatusAppearances: Record<
	AgendaStatus,
	{ icon: IconGlyph; tone: Tone }
> = {
	...fileStatusAppearances,
	downloading: { icon: DownloadIcon, tone: "accent" },
	stuck: { icon: WarningIcon, tone: "warning" },
};
