import type { SubtitleProvider } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { HealthSection } from "../../components/health/health-section";
import { Notice } from "../../components/notice";
import { ResourcePage } from "../../components/resource/resource-view";
import { Row } from "../../components/row";
import { RowGroup, Section } from "../../components/section";
import type { ConnectionProps } from "../../components/services/service-tab";
import { StatusBadge } from "../../primitives/badge";
import { ClockIcon, SuccessIcon } from "../../primitives/icons";
import { getSubtitleProvidersResource } from "../../queries/subtitles";
import { useResource } from "../../queries/use-resource";

function ProviderList({ providers }: { providers: SubtitleProvider[] }) {
	const { t } = useTranslation();
	if (providers.length === 0) {
		return <Notice tone="warning" message={t("subtitles.noProviders")} />;
	}
	return (
		<RowGroup>
			{providers.map(({ id, name, isThrottled }) => (
				<Row
					key={id}
					title={name}
					trailing={
						isThrottled ? (
							<StatusBadge
								label={t("subtitles.providerThrottled")}
								tone="warning"
								icon={ClockIcon}
							/>
						) : (
							<StatusBadge
								label={t("subtitles.providerWorking")}
								tone="success"
								icon={SuccessIcon}
							/>
						)
					}
				/>
			))}
		</RowGroup>
	);
}

export function HealthTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const providers = useResource(getSubtitleProvidersResource(connection.id));
	return (
		<ResourcePage state={providers}>
			{({ items }) => (
				<>
					<HealthSection connectionId={connection.id} />
					<Section title={t("subtitles.providers")}>
						<ProviderList providers={items} />
					</Section>
				</>
			)}
		</ResourcePage>
	);
}
