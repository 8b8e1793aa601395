import type { MediaRequest, RequestTitle } from "@palmrack/models";
import { joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import {
	type RequestTarget,
	useOpenRequestAction,
	useRequestActions,
} from "../../actions/media-requests";
import { useRelativeTime } from "../../hooks/use-relative-time";
import { useSheet } from "../../hooks/use-sheet";
import { StatusBadge } from "../../primitives/badge";
import { Icon } from "../../primitives/icon";
import { UserIcon } from "../../primitives/icons";
import { Pressable } from "../../primitives/pressable";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { useRequestTitle } from "../../queries/media-requests";
import { ROW_ARTWORK_WIDTH, Row } from "../row";
import { ContextMenu } from "../sheet/context-menu";
import { SwipeActions } from "../swipe-actions";
import { RequestArtwork } from "./request-artwork";
import { RequestButtons } from "./request-buttons";
import {
	describeRequestedMedia,
	describeRequestState,
	getRequestName,
} from "./request-text";

const POSTER_WIDTH = 82;

function RequestMenu({
	target,
	title,
}: {
	target: RequestTarget;
	title: RequestTitle | undefined;
}) {
	const { connectionId, request, name } = target;
	const { approveAction, declineAction, retryAction } =
		useRequestActions(target);
	const openAction = useOpenRequestAction(target);
	return (
		<ContextMenu
			title={name}
			subtitle={describeRequestedMedia(request, title)}
			leading={
				<RequestArtwork
					connectionId={connectionId}
					mediaType={request.mediaType}
					artwork={title?.poster}
					width={ROW_ARTWORK_WIDTH}
				/>
			}
			groups={[[openAction], [approveAction, declineAction, retryAction]]}
		/>
	);
}

function RequesterLine({ request }: { request: MediaRequest }) {
	const age = useRelativeTime(request.requestedAt);
	return (
		<HStack gap={0.5}>
			<Icon glyph={UserIcon} size={14} tone="secondary" isBold />
			<Text variant="caption" tone="secondary" style={styles.requester}>
				{joinFacts(request.requesterName, age)}
			</Text>
		</HStack>
	);
}

interface RequestRowProps {
	connectionId: string;
	request: MediaRequest;
}

/** A request with its inline buttons, swipes and menu. It fetches its own title where the list has none. */
export function RequestRow({ connectionId, request }: RequestRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const title = useRequestTitle(connectionId, request);
	const name = getRequestName(request, title);
	const target = { connectionId, request, name };
	const { approveAction, declineAction, retryAction } =
		useRequestActions(target);
	const openAction = useOpenRequestAction(target);
	const openMenu = () =>
		openSheet(<RequestMenu target={target} title={title} />);
	return (
		<SwipeActions
			testID={`swipe-${name}`}
			swipeRightAction={approveAction}
			swipeLeftAction={declineAction}
		>
			<HStack gap={2}>
				<Pressable
					aria-hidden
					onPress={openAction.run}
					onLongPress={openMenu}
					style={styles.poster}
				>
					<RequestArtwork
						connectionId={connectionId}
						mediaType={request.mediaType}
						artwork={title?.poster}
						width={POSTER_WIDTH}
					/>
				</Pressable>
				<VStack isFlexible>
					<Row
						title={name}
						subtitle={describeRequestedMedia(request, title)}
						trailing={
							request.is4k && (
								<StatusBadge label={t("requests.quality4k")} tone="text" />
							)
						}
						onPress={openAction.run}
						onOpenMenu={openMenu}
					>
						<RequesterLine request={request} />
					</Row>
					<HStack isWrapping style={styles.footer}>
						{request.status !== "pending" && (
							<StatusBadge {...describeRequestState(request)} />
						)}
						{request.status === "approved" &&
							request.progress !== undefined && (
								<VStack isFlexible>
									<ProgressBar progress={request.progress} />
								</VStack>
							)}
						<RequestButtons
							actions={[approveAction, declineAction, retryAction]}
							name={name}
						/>
					</HStack>
				</VStack>
			</HStack>
		</SwipeActions>
	);
}

const styles = StyleSheet.create((theme) => ({
	poster: { paddingVertical: theme.spacing(1.5) },
	requester: { flexShrink: 1 },
	footer: { maxWidth: theme.spacing(40), paddingBottom: theme.spacing(1.5) },
}));
