import {
	getStorageUsage,
	getUsageSeverity,
	type NasDisk,
} from "@palmrack/models";
import { formatDecimalBytes, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

type Storage = Pick<
	NasDisk,
	"usedBytes" | "freeBytes" | "warningUsage" | "criticalUsage"
>;

/** The used and free space of a disk or share, as far as the server reports them. */
export function UsageBar({ storage }: { storage: Storage }) {
	const { t } = useTranslation();
	const { usedBytes = 0, freeBytes = 0 } = storage;
	const usage = getStorageUsage(storage);
	const freeText = t("nas.free", { size: formatDecimalBytes(freeBytes) });
	if (usage === undefined) {
		return freeBytes > 0 ? (
			<Text variant="captionLabel">{freeText}</Text>
		) : null;
	}
	const severity = getUsageSeverity(usage, storage);
	const isAlmostFull = severity === "error";
	return (
		<>
			<ProgressBar progress={usage} tone={severity} height={6} />
			<HStack justify="space-between" isWrapping>
				<Text variant="caption" tone="secondary">
					{t("nas.usedOfTotal", {
						used: formatDecimalBytes(usedBytes),
						total: formatDecimalBytes(usedBytes + freeBytes),
					})}
				</Text>
				<Text variant="captionLabel" tone={isAlmostFull ? "error" : "text"}>
					{joinFacts(isAlmostFull && t("nas.disks.almostFull"), freeText)}
				</Text>
			</HStack>
		</>
	);
}
