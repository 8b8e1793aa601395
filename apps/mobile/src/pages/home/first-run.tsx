import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { useAddServiceAction } from "../../actions/navigation";
import { ActionButton } from "../../components/action-button";
import { ScrollPage } from "../../components/screen/scroll-page";
import { ServiceGlyph } from "../../components/services/service-glyph";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

const EXAMPLE_KINDS = [
	"sonarr",
	"radarr",
	"seerr",
	"qbittorrent",
	"unraid",
	"ssh",
] as const;

export function FirstRun() {
	const { t } = useTranslation();
	const addServiceAction = useAddServiceAction();
	return (
		<ScrollPage maxWidth={340}>
			<VStack isFlexible gap={3} align="center" justify="center">
				<Image
					source={require("../../../assets/splash-icon.png")}
					style={{ width: 160, height: 160 }}
				/>
				<VStack gap={1}>
					<Text variant="detailTitle" role="heading" isCentered>
						{t("services.emptyTitle")}
					</Text>
					<Text tone="secondary" isCentered>
						{t("services.emptyMessage")}
					</Text>
				</VStack>
				<HStack>
					{EXAMPLE_KINDS.map((kind) => (
						<ServiceGlyph key={kind} kind={kind} />
					))}
				</HStack>
				<ActionButton action={addServiceAction} variant="primary" />
			</VStack>
		</ScrollPage>
	);
}
