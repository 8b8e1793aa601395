import type { HttpServiceDefinition } from "../../service-definition";
import { defineMediaBrowserService } from "../media-browser/definition";
import { createJellyfinAuthenticator } from "./authorization";
import { startQuickConnect } from "./quick-connect";

const baseDefinition = defineMediaBrowserService(
	{
		kind: "jellyfin",
		displayName: "Jellyfin",
		pastedPathPattern: /\/web(\/.*)?$/i,
		createAuthenticator: createJellyfinAuthenticator,
	},
	{
		pathPrefix: "",
		librariesPath: "/Library/VirtualFolders",
		toServerQuery: (query) => query,
		// A virtual item is an episode that is announced but has no file.
		itemFilters: {
			excludeLocationTypes: "Virtual",
			collapseBoxSetItems: false,
		},
		scanParameters: {
			query: { metadataRefreshMode: "Default", imageRefreshMode: "Default" },
		},
	},
);

export const jellyfinDefinition: HttpServiceDefinition = {
	...baseDefinition,
	signInMethod: {
		type: "code",
		startSignIn: (options) => startQuickConnect(baseDefinition, options),
	},
};
