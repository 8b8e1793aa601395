import type { CardType } from "@palmrack/models";
import type { Href } from "expo-router";
import type { ComponentType } from "react";
import type { IconGlyph } from "../../../primitives/icon";
import {
	AddCircleIcon,
	CalendarIcon,
	ChartIcon,
	CollectionIcon,
	CpuIcon,
	DownloadIcon,
	GrowthIcon,
	LibraryIcon,
	MovieIcon,
	RequestIcon,
	ServerIcon,
	ServicesIcon,
	StreamIcon,
	WarningIcon,
} from "../../../primitives/icons";
import { AttentionCard } from "./attention-card";
import type { CardProps, GlobalCardProps } from "./card-parts";
import {
	CollectionCard,
	GrowthCard,
	RecentlyAddedCard,
} from "./collection-cards";
import { CompletenessCard } from "./completeness-card";
import { DownloadsCard } from "./downloads-card";
import { QuickAddCard } from "./quick-add-card";
import { RequestsCard } from "./requests-card";
import { ResourcesCard } from "./resources-card";
import { ServiceStatusCard } from "./service-status-card";
import { StatsOverviewCard } from "./stats-overview-card";
import { StreamsCard } from "./streams-card";
import { UpcomingCard } from "./upcoming-card";
import { VitalsCard } from "./vitals-card";

interface ConnectionCardDefinition {
	icon: IconGlyph;
	Body: ComponentType<CardProps>;
	/** The service tab that the header opens. The default is the first. */
	tabId?: string;
}

interface GlobalCardDefinition {
	icon: IconGlyph;
	GlobalBody: ComponentType<GlobalCardProps>;
	href: Href;
}

export const cardDefinitions: Record<
	CardType,
	ConnectionCardDefinition | GlobalCardDefinition
> = {
	attention: {
		icon: WarningIcon,
		GlobalBody: AttentionCard,
		href: "/activity/attention",
	},
	downloads: { icon: DownloadIcon, Body: DownloadsCard },
	requests: { icon: RequestIcon, Body: RequestsCard },
	upcoming: { icon: CalendarIcon, Body: UpcomingCard, tabId: "upcoming" },
	completeness: { icon: LibraryIcon, Body: CompletenessCard },
	quickAdd: { icon: AddCircleIcon, Body: QuickAddCard },
	streams: { icon: StreamIcon, Body: StreamsCard },
	recentlyAdded: {
		icon: MovieIcon,
		Body: RecentlyAddedCard,
		tabId: "collection",
	},
	statsOverview: { icon: ChartIcon, Body: StatsOverviewCard, tabId: "stats" },
	collection: {
		icon: CollectionIcon,
		Body: CollectionCard,
		tabId: "collection",
	},
	growth: { icon: GrowthIcon, Body: GrowthCard, tabId: "collection" },
	resources: { icon: CpuIcon, Body: ResourcesCard, tabId: "resources" },
	vitals: { icon: ServerIcon, Body: VitalsCard },
	serviceStatus: {
		icon: ServicesIcon,
		GlobalBody: ServiceStatusCard,
		href: "/connections",
	},
};
