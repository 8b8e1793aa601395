import {
	type CardPosition,
	cardSizes,
	type DashboardColumn,
	type DashboardPage,
	getColumnCards,
	moveCard,
	resizeCard,
	type WidgetCard,
} from "@palmrack/models";
import { dashboardAtom } from "@palmrack/state";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import type { Action } from "../../actions/action";
import { IconTile } from "../../components/icon-tile";
import { ContextMenu } from "../../components/sheet/context-menu";
import { useConnection } from "../../hooks/use-connections";
import type { IconGlyph } from "../../primitives/icon";
import {
	ColumnIcon,
	MoveDownIcon,
	MoveUpIcon,
	PageIcon,
	ResizeIcon,
} from "../../primitives/icons";
import { cardDefinitions } from "./cards/definitions";
import { useRemoveCardAction } from "./edit-actions";

export interface CardLocation {
	card: WidgetCard;
	page: DashboardPage;
	column: DashboardColumn;
}

/** Changes a card's size, and offers each move that a drag can make. */
export function CardMenu({ card, page, column }: CardLocation) {
	const { t } = useTranslation();
	const [dashboard, updateDashboard] = useAtom(dashboardAtom);
	const connection = useConnection(card.connectionId);
	const removeAction = useRemoveCardAction(card);
	const cards = getColumnCards(page, column);
	const index = cards.findIndex(({ id }) => id === card.id);
	const otherColumn = column === "left" ? "right" : "left";

	const createMoveAction = (
		label: string,
		icon: IconGlyph,
		position: Partial<CardPosition>,
	): Action => ({
		label,
		icon,
		run: () =>
			updateDashboard((current) =>
				moveCard(current, card, { pageId: page.id, column, ...position }),
			),
	});
	const sizeActions = cardSizes
		.filter((size) => size !== card.size)
		.map((size) => ({
			label: t(`home.resize.${size}`),
			icon: ResizeIcon,
			run: () =>
				updateDashboard((current) => resizeCard(current, card.id, size)),
		}));
	const moveActions = [
		index > 0 &&
			createMoveAction(t("common.moveUp"), MoveUpIcon, {
				beforeCardId: cards[index - 1]?.id,
			}),
		index < cards.length - 1 &&
			createMoveAction(t("common.moveDown"), MoveDownIcon, {
				beforeCardId: cards[index + 2]?.id,
			}),
		column !== "single" &&
			createMoveAction(t(`home.moveToColumn.${otherColumn}`), ColumnIcon, {
				column: otherColumn,
			}),
		...dashboard.map(
			({ id }, pageIndex) =>
				id !== page.id &&
				createMoveAction(
					t("home.moveToPage", { pageNumber: pageIndex + 1 }),
					PageIcon,
					{ pageId: id },
				),
		),
	];
	return (
		<ContextMenu
			title={t(`home.cards.${card.type}.title`)}
			subtitle={connection?.name}
			leading={<IconTile icon={cardDefinitions[card.type].icon} size={48} />}
			groups={[sizeActions, moveActions, [removeAction]]}
		/>
	);
}
