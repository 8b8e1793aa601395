import {
	type CardPosition,
	type DashboardColumn,
	type DashboardPage,
	getColumnCards,
	type WidgetCard,
} from "@palmrack/models";

export interface Point {
	x: number;
	y: number;
}

interface Frame extends Point {
	width: number;
	height: number;
}

const EMPTY_FRAME: Frame = { x: 0, y: 0, width: 0, height: 0 };

function containsPoint(frame: Frame, { x, y }: Point): boolean {
	return (
		x >= frame.x &&
		x < frame.x + frame.width &&
		y >= frame.y &&
		y < frame.y + frame.height
	);
}

/** Small cards share a row, so they split left and right; the others split top and bottom. */
function isPointBefore(
	card: WidgetCard,
	frame: Frame,
	{ x, y }: Point,
): boolean {
	if (card.size === "small") {
		return (
			y < frame.y ||
			(y < frame.y + frame.height && x < frame.x + frame.width / 2)
		);
	}
	return y < frame.y + frame.height / 2;
}

/** Collects the layout of Home's pages, and finds what lies under a point of the screen. */
export class DragGeometry {
	/** A column's frame is relative to its page's content, and a card's to its column. */
	private readonly frames = new Map<string, Frame>();
	private readonly scrollOffsets = new Map<string, number>();

	setFrame(pageId: string, columnOrCardId: string, frame: Frame): void {
		this.frames.set(`${pageId}/${columnOrCardId}`, frame);
	}

	setScrollOffset(pageId: string, offset: number): void {
		this.scrollOffsets.set(pageId, offset);
	}

	getScrollOffset(pageId: string): number {
		return this.scrollOffsets.get(pageId) ?? 0;
	}

	/** Returns the card under `screenPoint`, if any, and the position of a card dropped there. */
	locatePoint(
		page: DashboardPage,
		isTwoColumn: boolean,
		screenPoint: Point,
	): { card?: WidgetCard; position: CardPosition } {
		const side =
			screenPoint.x < this.getFrame(page.id, "right").x ? "left" : "right";
		const column: DashboardColumn = isTwoColumn ? side : "single";
		const columnFrame = this.getFrame(page.id, column);
		const point = {
			x: screenPoint.x - columnFrame.x,
			y: screenPoint.y + this.getScrollOffset(page.id) - columnFrame.y,
		};
		const cards = getColumnCards(page, column);
		return {
			card: cards.find((card) =>
				containsPoint(this.getFrame(page.id, card.id), point),
			),
			position: {
				pageId: page.id,
				column,
				beforeCardId: cards.find((card) =>
					isPointBefore(card, this.getFrame(page.id, card.id), point),
				)?.id,
			},
		};
	}

	private getFrame(pageId: string, columnOrCardId: string): Frame {
		return this.frames.get(`${pageId}/${columnOrCardId}`) ?? EMPTY_FRAME;
	}
}
