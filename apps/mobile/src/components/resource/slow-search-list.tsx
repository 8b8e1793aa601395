import { formatDuration } from "@palmrack/utils";
import { type ComponentProps, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { useInterval } from "usehooks-ts";
import { useSearchAgainAction } from "../../actions/search-again";
import { useIsVisible } from "../../hooks/use-is-visible";
import { Button } from "../../primitives/button";
import { Card } from "../../primitives/card";
import { SearchIcon } from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { SlowSearchState } from "../../queries/use-slow-search";
import { EmptyState } from "../empty-state";
import { ListSkeleton } from "./list-skeleton";
import { ResourceList } from "./resource-list";

interface SlowSearchProps {
	state: SlowSearchState<unknown>;
	/** Says what the search waits for, such as "Searching indexers". */
	progressLabel: string;
}

function SearchProgress({ state, progressLabel }: SlowSearchProps) {
	const { t } = useTranslation();
	const [startedAt] = useState(Date.now);
	const [elapsedSeconds, setElapsedSeconds] = useState(0);
	useInterval(() => setElapsedSeconds((Date.now() - startedAt) / 1000), 1000);
	return (
		<VStack gap={1}>
			<Card>
				<HStack gap={2}>
					<ActivityIndicator />
					<VStack isFlexible>
						<Text variant="label">{progressLabel}</Text>
						<Text tone="secondary" isNumeric>
							{t("slowSearch.elapsed", {
								duration: formatDuration(elapsedSeconds),
							})}
						</Text>
					</VStack>
					<Button label={t("common.cancel")} onPress={state.cancel} />
				</HStack>
			</Card>
			<ListSkeleton rowCount={5} />
		</VStack>
	);
}

function SearchPlaceholder(props: SlowSearchProps) {
	const { t } = useTranslation();
	const isVisible = useIsVisible();
	const searchAgainAction = useSearchAgainAction(props.state.refresh);
	if (props.state.isCancelled) {
		return (
			<EmptyState
				icon={SearchIcon}
				tone="secondary"
				title={t("slowSearch.cancelled")}
				action={searchAgainAction}
			/>
		);
	}
	// Hiding the screen aborts the search, so the elapsed time restarts with it.
	return isVisible ? <SearchProgress {...props} /> : null;
}

/** A `ResourceList` that shows the elapsed time and Cancel while its search runs. */
export function SlowSearchList<Item extends { id: string }>({
	progressLabel,
	...props
}: ComponentProps<typeof ResourceList<Item>> & SlowSearchProps) {
	const { state } = props;
	const hasEnded = state.data !== undefined || state.error !== undefined;
	const placeholder = (
		<SearchPlaceholder state={state} progressLabel={progressLabel} />
	);
	return (
		<ResourceList
			{...props}
			listProps={hasEnded ? undefined : { ListEmptyComponent: placeholder }}
		/>
	);
}
