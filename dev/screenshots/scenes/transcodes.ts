import type { Scene } from "../scene";

export const scenes: Scene[] = [
	{ name: "transcodes-nodes", path: "/services/tdarr" },
	{ name: "transcodes-queue", path: "/services/tdarr?tab=queue" },
	{ name: "transcodes-statistics", path: "/services/tdarr?tab=statistics" },
];
