import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ResourceState } from "../../queries/use-resource";
import type { EmptyStateProps } from "../empty-state";
import { Section, Separator } from "../section";
import { ResourceList } from "./resource-list";
import { usePageRefresh } from "./use-page-refresh";

/** One card of rows. */
export interface ListGroup {
	id: string;
	title?: string;
	/** Beside the title. */
	trailing?: ReactNode;
	/** Each needs a `key`. */
	rows: ReactElement[];
	/** For rows without padding of their own: puts space between them, and no hairline. */
	isSpaced?: boolean;
}

interface Cell {
	id: string;
	group: ListGroup;
	rowIndex: number;
}

function GroupCell({ cell: { group, rowIndex } }: { cell: Cell }) {
	const { title, trailing, rows, isSpaced } = group;
	const isFirst = rowIndex === 0;
	const isLast = rowIndex === rows.length - 1;
	const content = (
		<View
			style={[
				styles.row,
				isFirst && styles.firstRow,
				isLast && styles.lastRow,
				isSpaced && styles.spacedRow(isFirst, isLast),
			]}
		>
			{!isFirst && !isSpaced && <Separator />}
			{rows[rowIndex]}
		</View>
	);
	return (
		<View style={isLast && styles.lastCell}>
			{isFirst && title ? (
				<Section title={title} trailing={trailing}>
					{content}
				</Section>
			) : (
				content
			)}
		</View>
	);
}

interface GroupedListProps {
	state: ResourceState<unknown>;
	groups: ListGroup[];
	/** Sections above the groups. */
	header?: ReactNode;
	empty: EmptyStateProps;
}

/** Looks like a `ResourcePage` of `RowGroup`s, but renders only the rows near the viewport. */
export function GroupedList({
	state,
	groups,
	header,
	empty,
}: GroupedListProps) {
	const refresh = usePageRefresh(state.connectionId);
	const cells = groups.flatMap((group) =>
		group.rows.map(
			(row, rowIndex): Cell => ({
				id: `${group.id}/${row.key}`,
				group,
				rowIndex,
			}),
		),
	);
	return (
		<ResourceList
			state={{ ...state, refresh }}
			items={cells}
			renderItem={(cell) => <GroupCell cell={cell} />}
			getItemType={({ rowIndex }) => (rowIndex === 0 ? "firstRow" : "row")}
			header={header && <View style={styles.header}>{header}</View>}
			empty={empty}
			listProps={{ ItemSeparatorComponent: undefined }}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	header: { gap: theme.spacing(3), paddingBottom: theme.spacing(2) },
	lastCell: { paddingBottom: theme.spacing(3) },
	row: {
		paddingHorizontal: theme.spacing(2),
		backgroundColor: theme.colors.surface,
	},
	firstRow: {
		borderTopLeftRadius: theme.radius.card,
		borderTopRightRadius: theme.radius.card,
	},
	lastRow: {
		borderBottomLeftRadius: theme.radius.card,
		borderBottomRightRadius: theme.radius.card,
	},
	spacedRow: (isFirst: boolean, isLast: boolean) => ({
		paddingTop: theme.spacing(isFirst ? 2 : 1.5),
		paddingBottom: theme.spacing(isLast ? 2 : 0),
	}),
}));
