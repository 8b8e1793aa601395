import type { CollectionLibrary } from "@palmrack/models";
import { groupBy, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { DonutChart } from "../charts/donut-chart";

export type CollectionGrouping = "library" | "type";

interface CollectionBreakdownProps {
	libraries: CollectionLibrary[];
	grouping: CollectionGrouping;
	isCompact?: boolean;
}

export function CollectionBreakdown({
	libraries,
	grouping,
	isCompact,
}: CollectionBreakdownProps) {
	const { t } = useTranslation();
	const librariesByLabel = groupBy(libraries, ({ name, type }) =>
		grouping === "library" ? name : t(`media.collection.types.${type}`),
	);
	const slices = Object.entries(librariesByLabel).map(([label, members]) => ({
		label,
		value: sumBy(members, ({ itemCount }) => itemCount),
	}));
	return (
		<DonutChart
			label={t("media.collection.breakdown")}
			unit="count"
			slices={slices}
			totalLabel={t("media.collection.items")}
			isCompact={isCompact}
		/>
	);
}
