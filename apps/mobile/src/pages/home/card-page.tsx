import {
	type DashboardColumn,
	type DashboardPage,
	getColumnCards,
} from "@palmrack/models";
import { type ComponentRef, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useInterval } from "usehooks-ts";
import { EmptyState } from "../../components/empty-state";
import { useRefreshControl } from "../../components/screen/use-refresh-control";
import { useContentPadding, useIsTablet } from "../../hooks/use-layout";
import { OverviewIcon } from "../../primitives/icons";
import { refreshAllConnections } from "../../queries/refresh-all";
import { useRuntime } from "../../runtime/runtime-context";
import { spacing } from "../../theme/tokens";
import { CardCell } from "./card-cell";
import type { DragGeometry } from "./drag-geometry";
import { useAddWidgetAction } from "./edit-actions";
import type { CardDrag } from "./use-card-drag";

const MAX_WIDTH = 1280;
const AUTOSCROLL_STEP = 10;
const FRAME_MS = 16;

interface CardPageProps {
	page: DashboardPage;
	geometry: DragGeometry;
	isEditing: boolean;
	/** The drag that is over this page. */
	drag: CardDrag | undefined;
}

function CardColumn({
	page,
	column,
	geometry,
	isEditing,
	drag,
}: CardPageProps & { column: DashboardColumn }) {
	const dropPosition =
		drag?.position.column === column ? drag.position : undefined;
	return (
		<View
			testID={`column-${column}`}
			style={styles.column}
			onLayout={({ nativeEvent }) =>
				geometry.setFrame(page.id, column, nativeEvent.layout)
			}
		>
			{getColumnCards(page, column).map((card) => (
				<View
					key={card.id}
					testID={`card-${card.type}`}
					style={[
						styles.cell,
						card.size === "small" && styles.smallCell,
						card.id === drag?.card.id && styles.draggedCell,
					]}
					onLayout={({ nativeEvent }) =>
						geometry.setFrame(page.id, card.id, nativeEvent.layout)
					}
				>
					<CardCell
						card={card}
						page={page}
						column={column}
						isEditing={isEditing}
					/>
					{dropPosition?.beforeCardId === card.id && (
						<View
							style={[
								styles.dropMarker,
								card.size === "small" ? styles.leadingMarker : styles.topMarker,
							]}
						/>
					)}
				</View>
			))}
			<View style={styles.cell}>
				{dropPosition && !dropPosition.beforeCardId && (
					<View style={[styles.dropMarker, styles.topMarker]} />
				)}
			</View>
		</View>
	);
}

export function CardPage(props: CardPageProps) {
	const { page, geometry, drag } = props;
	const { t } = useTranslation();
	const runtime = useRuntime();
	const padding = useContentPadding(MAX_WIDTH);
	const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
	const refreshControl = useRefreshControl(() =>
		refreshAllConnections(runtime),
	);
	const addWidgetAction = useAddWidgetAction(page.id);
	const columns: DashboardColumn[] = useIsTablet()
		? ["left", "right"]
		: ["single"];
	const scrollStep = (drag?.scrollDirection ?? 0) * AUTOSCROLL_STEP;
	useInterval(
		() =>
			scrollRef.current?.scrollTo({
				y: geometry.getScrollOffset(page.id) + scrollStep,
				animated: false,
			}),
		scrollStep ? FRAME_MS : null,
	);
	return (
		<ScrollView
			ref={scrollRef}
			testID="card-page"
			refreshControl={refreshControl}
			scrollEventThrottle={FRAME_MS}
			onScroll={({ nativeEvent }) =>
				geometry.setScrollOffset(page.id, nativeEvent.contentOffset.y)
			}
			// Each cell carries half of the gutter itself.
			contentContainerStyle={{
				...padding,
				flexGrow: 1,
				flexDirection: "row",
				justifyContent: "center",
				paddingTop: padding.paddingTop - spacing(0.75),
				paddingHorizontal: padding.paddingHorizontal - spacing(0.75),
			}}
		>
			{page.cards.length === 0 && !drag ? (
				<EmptyState
					icon={OverviewIcon}
					title={t("home.emptyPageTitle")}
					message={t("home.emptyPageMessage")}
					action={addWidgetAction}
				/>
			) : (
				columns.map((column) => (
					<CardColumn key={column} {...props} column={column} />
				))
			)}
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	column: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "flex-start",
	},
	cell: { width: "100%", padding: theme.spacing(0.75) },
	smallCell: { width: "50%" },
	draggedCell: { opacity: 0.35 },
	dropMarker: {
		position: "absolute",
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.accentFill,
	},
	topMarker: {
		top: -2,
		left: theme.spacing(2),
		right: theme.spacing(2),
		height: 4,
	},
	leadingMarker: {
		left: -2,
		top: theme.spacing(2),
		bottom: theme.spacing(2),
		width: 4,
	},
}));
