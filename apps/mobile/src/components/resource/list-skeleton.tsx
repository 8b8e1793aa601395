import { range } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { HStack } from "../../primitives/stack";
import type { ArtworkShape } from "../artwork";
import { RowSkeleton } from "../row";
import { TileSkeleton } from "../tile";

interface ListSkeletonProps {
	rowCount?: number;
	/** Above 1, draws tiles instead of rows. */
	columnCount?: number;
	shape?: ArtworkShape;
}

export function ListSkeleton({
	rowCount = 7,
	columnCount = 1,
	shape,
}: ListSkeletonProps) {
	const { t } = useTranslation();
	return (
		<HStack
			accessible
			aria-label={t("common.loading")}
			aria-busy
			gap={0}
			isWrapping
		>
			{range(rowCount * columnCount).map((index) => (
				<View key={index} style={{ width: `${99.9 / columnCount}%` }}>
					{columnCount > 1 ? (
						<TileSkeleton shape={shape} />
					) : (
						<RowSkeleton shape={shape} />
					)}
				</View>
			))}
		</HStack>
	);
}
