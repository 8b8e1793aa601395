import { lightFormat } from "date-fns/lightFormat";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import {
	BarInsetsContext,
	useBarInsets,
	useContentPadding,
} from "../../hooks/use-layout";
import { LogsIcon, SearchIcon } from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { LogRow } from "../../queries/compute";
import type { ResourceState } from "../../queries/use-resource";
import type { Tone } from "../../theme/colors";
import { SearchField } from "../controls/search-field";
import { ResourceList } from "../resource/resource-list";
import { ResourceNotice } from "../resource/resource-notice";

interface LogListProps {
	state: ResourceState<unknown>;
	/** The lines that match `filterText`. */
	lines: LogRow[];
	filterText: string;
	onChangeFilterText(text: string): void;
}

function getLineTone(message: string): Tone {
	if (/\b(error|err|fatal|critical|panic)\b/i.test(message)) {
		return "error";
	}
	return /\b(warn|warning|wrn)\b/i.test(message) ? "warning" : "text";
}

function LogLineRow({ line: { loggedAt, message } }: { line: LogRow }) {
	return (
		<HStack align="flex-start" style={styles.line}>
			{loggedAt !== undefined && (
				<Text variant="monospace" tone="secondary">
					{lightFormat(loggedAt, "HH:mm:ss")}
				</Text>
			)}
			<Text
				variant="monospace"
				tone={getLineTone(message)}
				selectable
				style={styles.message}
			>
				{message}
			</Text>
		</HStack>
	);
}

/** Opens at the newest line and follows new ones, so the filter and the notice are pinned above the list. */
export function LogList({
	state,
	lines,
	filterText,
	onChangeFilterText,
}: LogListProps) {
	const { t } = useTranslation();
	const barInsets = useBarInsets();
	const { paddingTop, paddingHorizontal } = useContentPadding();
	const hasLines = lines.length > 0;
	return (
		<>
			<VStack
				gap={1.5}
				style={[styles.controls, { paddingTop, paddingHorizontal }]}
			>
				<ResourceNotice state={state} />
				<SearchField
					placeholder={t("compute.logs.filter")}
					value={filterText}
					onChangeText={onChangeFilterText}
				/>
			</VStack>
			<BarInsetsContext value={{ ...barInsets, top: 0 }}>
				<ResourceList
					// FlashList applies `startRenderingFromBottom` only on its first layout.
					key={`${hasLines}:${filterText}`}
					state={state}
					items={lines}
					renderItem={(line) => <LogLineRow line={line} />}
					empty={
						filterText
							? {
									icon: SearchIcon,
									title: t("common.noMatches"),
									message: t("common.noMatchesHint"),
								}
							: {
									icon: LogsIcon,
									title: t("compute.logs.emptyTitle"),
									message: t("compute.logs.emptyMessage"),
								}
					}
					listProps={{
						ListHeaderComponent: null,
						ItemSeparatorComponent: null,
						maintainVisibleContentPosition: {
							startRenderingFromBottom: hasLines,
							autoscrollToBottomThreshold: 0.2,
						},
					}}
				/>
			</BarInsetsContext>
		</>
	);
}

const styles = StyleSheet.create((theme) => ({
	controls: { paddingBottom: theme.spacing(1) },
	line: { paddingBottom: theme.spacing(0.5) },
	message: { flex: 1 },
}));
