import type { Dashboard, DashboardPage } from "@palmrack/models";
import { clamp } from "es-toolkit";
import { useEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import {
	Carousel,
	type CarouselPanGesture,
	type CarouselRef,
} from "react-native-reanimated-carousel";
import { VisibilityContext } from "../../hooks/use-is-visible";
import { VStack } from "../../primitives/stack";
import { CardPage } from "./card-page";
import { DragGeometry } from "./drag-geometry";
import { DragPreview } from "./drag-preview";
import { useCardDrag } from "./use-card-drag";

interface PagerProps {
	dashboard: Dashboard;
	currentPage: DashboardPage;
	isEditing: boolean;
	onStartEditing(): void;
	onSelectPage(pageIndex: number): void;
}

/** Leaves vertical movement to the pages' scroll views. */
function configureSwipe(gesture: CarouselPanGesture): void {
	gesture.activeOffsetX([-16, 16]).failOffsetY([-12, 12]);
}

function SizedPager({
	width,
	dashboard,
	currentPage,
	isEditing,
	onStartEditing,
	onSelectPage,
}: PagerProps & { width: number }) {
	const carouselRef = useRef<CarouselRef>(null);
	const [geometry] = useState(() => new DragGeometry());
	const pageIndex = dashboard.indexOf(currentPage);
	const { gesture, drag, pointer } = useCardDrag({
		page: currentPage,
		geometry,
		isEditing,
		onStartEditing,
		onTurnPage: (direction) =>
			onSelectPage(clamp(pageIndex + direction, 0, dashboard.length - 1)),
	});
	useEffect(() => {
		if (carouselRef.current?.getCurrentIndex() !== pageIndex) {
			carouselRef.current?.scrollTo({ index: pageIndex, animated: true });
		}
	}, [pageIndex]);
	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={{ flex: 1 }}>
				<Carousel
					ref={carouselRef}
					data={dashboard}
					keyExtractor={(page) => page.id}
					defaultIndex={pageIndex}
					itemSize={width}
					style={{ flex: 1, width }}
					loop={false}
					snapMode="nearest"
					scrollEnabled={!drag && dashboard.length > 1}
					onConfigurePanGesture={configureSwipe}
					onSnapToItem={onSelectPage}
					renderItem={({ item: page }) => (
						<VisibilityContext value={page === currentPage}>
							<VStack isFlexible aria-hidden={page !== currentPage}>
								<CardPage
									page={page}
									geometry={geometry}
									isEditing={isEditing}
									drag={page === currentPage ? drag : undefined}
								/>
							</VStack>
						</VisibilityContext>
					)}
				/>
				{drag && <DragPreview card={drag.card} pointer={pointer} />}
			</View>
		</GestureDetector>
	);
}

export function Pager(props: PagerProps) {
	const { width } = useWindowDimensions();
	// The carousel keeps its first item size, so a rotation or split view has to remount it.
	return <SizedPager key={width} width={width} {...props} />;
}
