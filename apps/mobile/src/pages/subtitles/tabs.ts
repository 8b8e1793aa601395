import type { ServiceTab } from "../../components/services/service-tab";
import {
	HealthIcon,
	HistoryIcon,
	MovieIcon,
	SeriesIcon,
} from "../../primitives/icons";
import { HealthTab } from "./health-tab";
import { HistoryTab } from "./history-tab";
import { EpisodesTab, MoviesTab } from "./missing-tab";

export const subtitlesTabs: ServiceTab[] = [
	{
		id: "episodes",
		labelKey: "subtitles.tabs.series",
		icon: SeriesIcon,
		capability: "subtitles",
		Content: EpisodesTab,
	},
	{
		id: "movies",
		labelKey: "subtitles.tabs.movie",
		icon: MovieIcon,
		capability: "subtitles",
		Content: MoviesTab,
	},
	{
		id: "history",
		labelKey: "subtitles.tabs.history",
		icon: HistoryIcon,
		capability: "subtitles",
		Content: HistoryTab,
	},
	{
		id: "health",
		labelKey: "health.title",
		icon: HealthIcon,
		capability: "subtitles",
		Content: HealthTab,
	},
];
