import { addCard, type CardType, cardTypes } from "@palmrack/models";
import { dashboardAtom, enabledConnectionsAtom } from "@palmrack/state";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../components/icon-tile";
import { Row } from "../../components/row";
import { DividedList } from "../../components/section";
import { ServiceGlyph } from "../../components/services/service-glyph";
import { Sheet } from "../../components/sheet/sheet";
import { useSheet } from "../../hooks/use-sheet";
import { showSuccessToast } from "../../primitives/toast";
import {
	canFeedCard,
	createCard,
	isGlobalCardType,
} from "../../runtime/card-catalog";
import { cardDefinitions } from "./cards/definitions";

/** Lists the card types that the enabled services can feed, and asks for the service when several can. */
export function WidgetGallery({ pageId }: { pageId: string }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const updateDashboard = useSetAtom(dashboardAtom);
	const connections = useAtomValue(enabledConnectionsAtom);
	const [chosenType, setChosenType] = useState<CardType>();
	const listSources = (type: CardType) =>
		connections.filter((connection) => canFeedCard(connection, type));
	const addWidget = (type: CardType, connectionId?: string) => {
		updateDashboard((dashboard) =>
			addCard(dashboard, pageId, createCard(type, connectionId)),
		);
		showSuccessToast(
			t("home.cardAdded", { title: t(`home.cards.${type}.title`) }),
		);
		closeSheet();
	};

	if (chosenType) {
		return (
			<Sheet
				title={t(`home.cards.${chosenType}.title`)}
				subtitle={t("home.chooseService")}
			>
				<DividedList>
					{listSources(chosenType).map(({ id, name, kind }) => (
						<Row
							key={id}
							title={name}
							leading={<ServiceGlyph kind={kind} />}
							onPress={() => addWidget(chosenType, id)}
						/>
					))}
				</DividedList>
			</Sheet>
		);
	}
	return (
		<Sheet title={t("home.gallery")}>
			<DividedList>
				{cardTypes.map((type) => {
					const sources = listSources(type);
					return (
						(isGlobalCardType(type) || sources.length > 0) && (
							<Row
								key={type}
								title={t(`home.cards.${type}.title`)}
								subtitle={t(`home.cards.${type}.description`)}
								leading={
									<IconTile icon={cardDefinitions[type].icon} size={44} />
								}
								hasChevron={sources.length > 1}
								onPress={() =>
									sources.length > 1
										? setChosenType(type)
										: addWidget(type, sources[0]?.id)
								}
							/>
						)
					);
				})}
			</DividedList>
		</Sheet>
	);
}
