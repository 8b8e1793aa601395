import type { DiscoveredService } from "@palmrack/api";
import { getServiceDefinition } from "@palmrack/api";
import type { ServiceKind } from "@palmrack/models";
import { connectionsAtom } from "@palmrack/state";
import { compact, partition } from "es-toolkit";
import { useRouter } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { useAddServiceAction } from "../../actions/navigation";
import { useLocalAction } from "../../actions/use-local-action";
import { ActionIconButton } from "../../components/action-button";
import { EmptyState } from "../../components/empty-state";
import { ListSkeleton } from "../../components/resource/list-skeleton";
import { Row } from "../../components/row";
import { Screen } from "../../components/screen/screen";
import { ScrollPage } from "../../components/screen/scroll-page";
import { RowGroup, Section } from "../../components/section";
import { ServiceGlyph } from "../../components/services/service-glyph";
import { RefreshIcon, ServicesIcon } from "../../primitives/icons";
import {
	chosenServiceAtom,
	type Discovery,
	runDiscovery,
} from "../../runtime/discovery";

function ServiceRow({ kind, url }: { kind: ServiceKind; url: string }) {
	const router = useRouter();
	const setChosenService = useSetAtom(chosenServiceAtom);
	const openEditor = () => {
		setChosenService({ kind, url });
		router.push("/connections/discovery/add");
	};
	return (
		<Row
			title={getServiceDefinition(kind).displayName}
			subtitle={url}
			leading={<ServiceGlyph kind={kind} size={44} />}
			hasChevron
			onPress={openEditor}
		/>
	);
}

function renderServiceRows({ url, kinds }: DiscoveredService) {
	return kinds.map((kind) => <ServiceRow key={kind} kind={kind} url={url} />);
}

function DiscoveryResults({ services }: { services: DiscoveredService[] }) {
	const { t } = useTranslation();
	const addServiceAction = useAddServiceAction();
	const connectedOrigins = useAtomValue(connectionsAtom)
		.flatMap(({ primaryUrl, fallbackUrl }) =>
			compact([primaryUrl, fallbackUrl]),
		)
		.map((url) => new URL(url).origin);
	const newServices = services.filter(
		({ url }) => !connectedOrigins.includes(url),
	);
	const [identifiedServices, ambiguousServices] = partition(
		newServices,
		({ kinds }) => kinds.length === 1,
	);
	if (newServices.length === 0) {
		return (
			<EmptyState
				icon={ServicesIcon}
				title={t("discovery.emptyTitle")}
				message={t("discovery.emptyMessage")}
				action={addServiceAction}
			/>
		);
	}
	return (
		<>
			{identifiedServices.length > 0 && (
				<Section
					title={t("discovery.found", { count: identifiedServices.length })}
					caption={t("discovery.foundHint")}
				>
					<RowGroup>{identifiedServices.flatMap(renderServiceRows)}</RowGroup>
				</Section>
			)}
			{ambiguousServices.map((service) => (
				<Section
					key={service.url}
					title={t("discovery.ambiguous")}
					caption={t("discovery.ambiguousHint")}
				>
					<RowGroup>{renderServiceRows(service)}</RowGroup>
				</Section>
			))}
		</>
	);
}

export function DiscoveryPage({ hostname, services }: Discovery) {
	const { t } = useTranslation();
	const repeatAction = useLocalAction({
		label: t("discovery.repeat"),
		icon: RefreshIcon,
		isDisabled: !services,
		perform: (runtime) => runDiscovery(runtime, hostname),
	});
	return (
		<Screen
			title={t("discovery.title")}
			subtitle={hostname}
			headerActions={<ActionIconButton action={repeatAction} />}
			hasServicesButton={false}
		>
			<ScrollPage>
				{services ? (
					<DiscoveryResults services={services} />
				) : (
					<Section
						title={t("discovery.pending")}
						caption={t("discovery.pendingHint")}
					>
						<ListSkeleton rowCount={4} shape="square" />
					</Section>
				)}
			</ScrollPage>
		</Screen>
	);
}
