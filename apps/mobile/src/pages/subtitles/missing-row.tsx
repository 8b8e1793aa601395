import type { MissingSubtitles } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import {
	useAutomaticSubtitleSearchAction,
	useManualSubtitleSearchAction,
} from "../../actions/subtitles";
import {
	describeEpisode,
	describeLanguage,
	describeSubject,
} from "../../actions/subtitles/labels";
import { ActionIconButton } from "../../components/action-button";
import { Row } from "../../components/row";
import { ContextMenu } from "../../components/sheet/context-menu";
import { useSheet } from "../../hooks/use-sheet";
import { StatusBadge } from "../../primitives/badge";
import { HStack } from "../../primitives/stack";
import { SubjectPoster } from "./subject-poster";

interface MissingRowProps {
	connectionId: string;
	item: MissingSubtitles;
}

function MissingMenu({ connectionId, item }: MissingRowProps) {
	const automaticAction = useAutomaticSubtitleSearchAction(connectionId, item);
	const manualAction = useManualSubtitleSearchAction(connectionId, item);
	return (
		<ContextMenu
			title={item.title}
			subtitle={describeEpisode(item)}
			leading={<SubjectPoster connectionId={connectionId} subject={item} />}
			groups={[[automaticAction, manualAction]]}
		/>
	);
}

export function MissingRow({ connectionId, item }: MissingRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const automaticAction = useAutomaticSubtitleSearchAction(connectionId, item);
	return (
		<Row
			title={item.title}
			subtitle={describeEpisode(item)}
			leading={<SubjectPoster connectionId={connectionId} subject={item} />}
			trailing={
				<ActionIconButton
					action={automaticAction}
					label={t("subtitles.automaticSearchFor", {
						title: describeSubject(item),
					})}
				/>
			}
			onOpenMenu={() =>
				openSheet(<MissingMenu connectionId={connectionId} item={item} />)
			}
		>
			<HStack gap={0.5} isWrapping>
				{item.languages.map(describeLanguage).map((label) => (
					<StatusBadge key={label} label={label} />
				))}
			</HStack>
		</Row>
	);
}
