import { useTranslation } from "react-i18next";
import { Card } from "../../primitives/card";
import { Skeleton } from "../../primitives/skeleton";

export function ChartSkeleton() {
	const { t } = useTranslation();
	return (
		<Card accessible aria-busy aria-label={t("common.loading")}>
			<Skeleton width="55%" height={32} />
			<Skeleton height={180} />
		</Card>
	);
}
