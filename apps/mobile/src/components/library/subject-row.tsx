import type { LibrarySubject } from "@palmrack/models";
import {
	useManualSearchAction,
	useOpenItemAction,
} from "../../actions/library/navigation";
import { useSearchAction } from "../../actions/library/search";
import { useSheet } from "../../hooks/use-sheet";
import { describeSubject, getSubjectName } from "../../labels/library";
import { Row, type RowProps } from "../row";
import { ContextMenu } from "../sheet/context-menu";
import { LibraryRowArtwork } from "./library-artwork";

interface SubjectProps {
	connectionId: string;
	subject: LibrarySubject;
}

function getHeadingProps({ connectionId, subject }: SubjectProps) {
	return {
		title: subject.title,
		subtitle: describeSubject(subject),
		leading: (
			<LibraryRowArtwork connectionId={connectionId} artwork={subject.poster} />
		),
	};
}

function SubjectMenu({ connectionId, subject }: SubjectProps) {
	const name = getSubjectName(subject);
	const searchAction = useSearchAction(connectionId, subject.target, name);
	const manualSearchAction = useManualSearchAction(
		connectionId,
		subject.target,
		name,
	);
	const openAction = useOpenItemAction(connectionId, subject.target.itemId);
	return (
		<ContextMenu
			{...getHeadingProps({ connectionId, subject })}
			groups={[[searchAction, manualSearchAction], [openAction]]}
		/>
	);
}

/** An episode, movie or album, with a menu to search for it. */
export function SubjectRow({
	connectionId,
	subject,
	...rowProps
}: SubjectProps & Pick<RowProps, "onPress" | "children">) {
	const { openSheet } = useSheet();
	return (
		<Row
			{...getHeadingProps({ connectionId, subject })}
			{...rowProps}
			onOpenMenu={() =>
				openSheet(<SubjectMenu connectionId={connectionId} subject={subject} />)
			}
		/>
	);
}
