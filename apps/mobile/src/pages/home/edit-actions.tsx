import {
	createPage,
	type DashboardPage,
	removeCards,
	type WidgetCard,
} from "@palmrack/models";
import { createId, dashboardAtom } from "@palmrack/state";
import { useAtom, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import type { Action } from "../../actions/action";
import { useLocalAction } from "../../actions/use-local-action";
import { useSheet } from "../../hooks/use-sheet";
import { AddIcon, DeleteIcon, PageIcon } from "../../primitives/icons";
import { WidgetGallery } from "./widget-gallery";

export function useAddWidgetAction(pageId: string): Action {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	return {
		label: t("home.addWidget"),
		icon: AddIcon,
		run: () => openSheet(<WidgetGallery pageId={pageId} />),
	};
}

export function useRemoveCardAction(card: WidgetCard): Action {
	const { t } = useTranslation();
	const updateDashboard = useSetAtom(dashboardAtom);
	return {
		label: t("common.remove"),
		icon: DeleteIcon,
		isDestructive: true,
		run: () =>
			updateDashboard((dashboard) =>
				removeCards(dashboard, ({ id }) => id === card.id),
			),
	};
}

export function useAddPageAction(onAdded: (pageIndex: number) => void): Action {
	const { t } = useTranslation();
	const [dashboard, updateDashboard] = useAtom(dashboardAtom);
	return {
		label: t("home.addPage"),
		icon: PageIcon,
		run: () => {
			updateDashboard((current) => [...current, createPage(createId())]);
			onAdded(dashboard.length);
		},
	};
}

export function useRemovePageAction(page: DashboardPage): Action {
	const { t } = useTranslation();
	const [dashboard, updateDashboard] = useAtom(dashboardAtom);
	const confirmation = {
		title: t("home.removePageTitle", {
			pageNumber: dashboard.indexOf(page) + 1,
		}),
		message: t("home.removePageMessage", { count: page.cards.length }),
		verb: t("home.removePage"),
	};
	return useLocalAction({
		label: t("home.removePage"),
		icon: DeleteIcon,
		isDestructive: true,
		isDisabled: dashboard.length === 1,
		confirmation: page.cards.length > 0 ? confirmation : undefined,
		perform: () =>
			updateDashboard((current) => current.filter(({ id }) => id !== page.id)),
	});
}
