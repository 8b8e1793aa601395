import type { ComputeItem, ComputeType } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { Card } from "../../primitives/card";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack, VStack } from "../../primitives/stack";
import { FigureRow } from "../facts";

/** Shows how many items of each of `types` are running. */
export function ComputeSummary({
	items,
	types,
}: {
	items: ComputeItem[];
	types: ComputeType[];
}) {
	const { t } = useTranslation();
	return (
		<Card>
			<HStack gap={3} align="stretch">
				{types.map((type) => {
					const itemsOfType = items.filter((item) => item.type === type);
					const totalCount = itemsOfType.length;
					const runningCount = itemsOfType.filter(
						({ state }) => state === "running",
					).length;
					return (
						<VStack key={type} gap={1} justify="space-between" isFlexible>
							<FigureRow
								figures={[
									{
										label: t(`compute.running.${type}`),
										value: t("compute.runningCount", {
											runningCount,
											totalCount,
										}),
									},
								]}
							/>
							<ProgressBar progress={runningCount / totalCount} />
						</VStack>
					);
				})}
			</HStack>
		</Card>
	);
}
