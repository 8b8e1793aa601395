import { formatCount } from "@palmrack/utils";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { ProblemView } from "../../components/attention/problem-view";
import { StreamRow } from "../../components/media/stream-row";
import { RequestRow } from "../../components/media-requests/request-row";
import { Row } from "../../components/row";
import { useConnection } from "../../hooks/use-connections";
import { useOpenService } from "../../hooks/use-open-service";
import { StatusBadge } from "../../primitives/badge";
import { Button } from "../../primitives/button";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { AttentionRow } from "./attention-row";
import { JoinedDownloadRow } from "./joined-download-row";
import { type ActivityRow, getSectionHref } from "./sections";

type RowOfType<Type> = Extract<ActivityRow, { type: Type }>;

function SectionHeading({
	sectionId,
	count,
	isTruncated,
}: RowOfType<"heading">) {
	const { t } = useTranslation();
	const router = useRouter();
	const title = t(`activity.sections.${sectionId}.title`);
	return (
		<HStack style={styles.heading}>
			<HStack isFlexible isWrapping>
				<Text variant="sectionTitle" role="heading">
					{title}
				</Text>
				<StatusBadge label={formatCount(count)} />
			</HStack>
			{isTruncated && (
				<Button
					variant="plain"
					label={t("common.seeAll")}
					accessibilityLabel={t("activity.seeAllOf", { title })}
					onPress={() => router.navigate(getSectionHref(sectionId))}
				/>
			)}
		</HStack>
	);
}

function UnlistedRequestsRow({
	connectionId,
	count,
}: RowOfType<"unlistedRequests">) {
	const { t } = useTranslation();
	const openService = useOpenService();
	const name = useConnection(connectionId)?.name;
	return (
		<Row
			title={t("activity.moreRequests", { count, name })}
			hasChevron
			onPress={() => openService(connectionId)}
		/>
	);
}

export function ActivityRowView({ row }: { row: ActivityRow }) {
	switch (row.type) {
		case "heading":
			return <SectionHeading {...row} />;
		case "attention":
			// The key keeps a recycled cell from inheriting the pending state of another row's action.
			return <ProblemView key={row.id} item={row.item} Layout={AttentionRow} />;
		case "stream":
			return (
				<StreamRow
					connectionId={row.stream.connectionId}
					stream={row.stream.item}
				/>
			);
		case "request":
			return (
				<RequestRow
					connectionId={row.request.connectionId}
					request={row.request.item}
				/>
			);
		case "unlistedRequests":
			return <UnlistedRequestsRow {...row} />;
		case "download":
			return <JoinedDownloadRow download={row.download} />;
	}
}

const styles = StyleSheet.create((theme) => ({
	heading: { minHeight: theme.layout.touchTarget, marginTop: theme.spacing(2) },
}));
