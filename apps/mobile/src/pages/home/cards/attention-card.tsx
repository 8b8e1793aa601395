import { formatCount } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { ActionIconButton } from "../../../components/action-button";
import type { ProblemLayoutProps } from "../../../components/attention/problem-layout";
import { ProblemStatus } from "../../../components/attention/problem-status";
import { ProblemView } from "../../../components/attention/problem-view";
import { ListSkeleton } from "../../../components/resource/list-skeleton";
import { OfflineIcon, SuccessIcon } from "../../../primitives/icons";
import { Text } from "../../../primitives/text";
import { useAttention } from "../../../queries/activity/use-attention";
import {
	CardFigure,
	CardMessage,
	cardRowCounts,
	type GlobalCardProps,
} from "./card-parts";
import { CardRow } from "./card-row";

function AttentionCardRow({
	item,
	title,
	status,
	cause = "",
	leading,
	fixAction,
	onPress,
}: ProblemLayoutProps) {
	const { t } = useTranslation();
	return (
		<CardRow
			title={title}
			caption={cause}
			leading={leading}
			onPress={onPress}
			trailing={
				fixAction && (
					<ActionIconButton
						action={fixAction}
						label={t("attention.actionFor", { action: fixAction.label, title })}
						tone="text"
						isFilled
					/>
				)
			}
		>
			<ProblemStatus item={item} title={title} status={status} />
		</CardRow>
	);
}

export function AttentionCard({ size }: GlobalCardProps) {
	const { t } = useTranslation();
	const { items, states } = useAttention("slow");
	const rowCount = cardRowCounts[size];
	if (items.length === 0) {
		if (states.some(({ error }) => error)) {
			return (
				<CardMessage icon={OfflineIcon} message={t("attention.incomplete")} />
			);
		}
		return states.every(({ data }) => data) ? (
			<CardMessage
				icon={SuccessIcon}
				message={t("activity.sections.attention.empty")}
			/>
		) : (
			<ListSkeleton rowCount={1} />
		);
	}
	if (size === "small") {
		return (
			<CardFigure
				value={formatCount(items.length)}
				label={t("attention.countLabel", { count: items.length })}
			/>
		);
	}
	return (
		<>
			{items.slice(0, rowCount).map((item) => (
				<ProblemView key={item.id} item={item} Layout={AttentionCardRow} />
			))}
			{items.length > rowCount && (
				<Text variant="caption" tone="secondary">
					{t("home.moreCount", { count: items.length - rowCount })}
				</Text>
			)}
		</>
	);
}
