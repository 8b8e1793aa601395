import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useFindServicesAction } from "../../actions/discovery";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useConnection } from "../../hooks/use-connections";
import { Button } from "../../primitives/button";
import { IconButton } from "../../primitives/icon-button";
import { CloseIcon } from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { discoveryOfferAtom } from "../../runtime/discovery";

function OfferNotice({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const setOffer = useSetAtom(discoveryOfferAtom);
	const findAction = useFindServicesAction(connection);
	return (
		<HStack aria-live="polite" gap={0.5} style={styles.notice}>
			<VStack isFlexible>
				<Text variant="label">{t("discovery.offerTitle")}</Text>
				<Text variant="caption" tone="secondary" numberOfLines={3}>
					{t("discovery.offerMessage", {
						hostname: new URL(connection.primaryUrl).hostname,
					})}
				</Text>
			</VStack>
			<Button
				label={t("discovery.offerAction")}
				accessibilityLabel={findAction.label}
				variant="primary"
				onPress={findAction.run}
			/>
			<IconButton
				icon={CloseIcon}
				tone="secondary"
				label={t("discovery.dismiss")}
				onPress={() => setOffer(undefined)}
			/>
		</HStack>
	);
}

/** Offers to look for other services on the host of a connection that was just added. */
export function DiscoveryOffer() {
	const connection = useConnection(useAtomValue(discoveryOfferAtom));
	return connection ? <OfferNotice connection={connection} /> : null;
}

const styles = StyleSheet.create((theme) => ({
	notice: {
		marginHorizontal: theme.spacing(2),
		marginBottom: theme.spacing(1.5),
		paddingLeft: theme.spacing(1.5),
		paddingVertical: theme.spacing(1),
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.tints.accent,
	},
}));
