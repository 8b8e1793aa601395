import {
	getTemperatureSeverity,
	type NasDisk,
	type Problem,
} from "@palmrack/models";
import { formatBytes, formatDecimalBytes, joinFacts } from "@palmrack/utils";
import { t } from "i18next";
import { describeDiskFaults, formatSlotName } from "../../labels/nas";
import type { IconGlyph } from "../../primitives/icon";
import {
	DiskIcon,
	HealthIcon,
	ServerIcon,
	ShieldIcon,
} from "../../primitives/icons";

export type ServerProblemType =
	| "healthIssue"
	| "diskSpace"
	| "arrayState"
	| "arrayFault"
	| "parityErrors"
	| "disk";

interface ServerProblemText {
	icon: IconGlyph;
	/** The default is the connection's name. */
	title?: string;
	status: string;
	cause: string;
	/** The service tab that shows the problem. The default is the first. */
	tabId?: string;
}

function describeDiskCondition(disk: NasDisk): string {
	return joinFacts(
		describeDiskFaults(disk),
		getTemperatureSeverity(disk) &&
			t("nas.disks.hotTemperature", { degrees: disk.temperatureCelsius }),
	);
}

export function describeServerProblem(
	problem: Extract<Problem, { type: ServerProblemType }>,
): ServerProblemText {
	switch (problem.type) {
		case "healthIssue":
			return {
				icon: HealthIcon,
				status: t("attention.healthError"),
				cause: problem.issue.message,
			};
		case "diskSpace":
			return {
				icon: DiskIcon,
				title: problem.slotName
					? formatSlotName(problem.slotName)
					: problem.path,
				status: t("attention.lowSpace"),
				cause: t("attention.lowSpaceCause", {
					size: problem.slotName
						? formatDecimalBytes(problem.freeBytes)
						: formatBytes(problem.freeBytes),
				}),
				tabId: problem.slotName && "disks",
			};
		case "arrayState":
			return {
				icon: ServerIcon,
				status: t(`nas.array.states.${problem.state}`),
				cause: t("nas.array.startHint"),
			};
		case "arrayFault":
			return {
				icon: ServerIcon,
				status: t(`nas.faults.${problem.fault.type}.title`, {
					count: problem.fault.diskCount,
				}),
				cause: t(`nas.faults.${problem.fault.type}.message`),
			};
		case "parityErrors":
			return {
				icon: ShieldIcon,
				title: t("nas.parity.title"),
				status: t("nas.errorCount", { count: problem.errorCount }),
				cause: t("attention.parityCause"),
			};
		case "disk":
			return {
				icon: DiskIcon,
				title: formatSlotName(problem.disk.name),
				status: describeDiskCondition(problem.disk),
				cause: t("attention.diskCause"),
				tabId: "disks",
			};
	}
}
