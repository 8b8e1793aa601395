import { encodeComponent } from "@palmrack/api/src/http/encoding";
import { isMagnetLink } from "@palmrack/models";

/** No route has this path, so it shows the not-found screen. */
export const INVALID_LINK_PATH = "/invalid-link";

const MAX_TERM_LENGTH = 200;

/** Also declared in config/links.mts and app-intents/. */
export const shortcutIds = [
	"search",
	"downloads",
	"upcoming",
	"requests",
] as const;
export type ShortcutId = (typeof shortcutIds)[number];

const PARAMETERLESS_ROUTES = [
	"",
	"activity",
	"calendar",
	"settings",
	"connections/new",
];

/** A navigator reads these parameters as an instruction to open another screen. */
const NAVIGATOR_PARAM_PATTERN =
	/^(screen|params|state|initial|path|pop)$|[^a-z]/i;

function createPath(
	pathname: string,
	params: Record<string, string | null | undefined>,
): string {
	const query = Object.entries(params)
		.flatMap(([name, value]) =>
			value ? `${name}=${encodeComponent(value)}` : [],
		)
		.join("&");
	return query ? `${pathname}?${query}` : pathname;
}

export function isShortcutId(id: string): id is ShortcutId {
	return shortcutIds.some((shortcutId) => shortcutId === id);
}

function getShortcutPath(id: string, term?: string | null): string {
	return isShortcutId(id)
		? createPath("/links/shortcut", {
				id,
				term: term?.slice(0, MAX_TERM_LENGTH),
			})
		: INVALID_LINK_PATH;
}

function resolveAppRoute(route: string, params: URLSearchParams): string {
	if (PARAMETERLESS_ROUTES.includes(route)) {
		return `/${route}`;
	}
	if (route === "search") {
		return getShortcutPath("search", params.get("term"));
	}
	if (route === "alerts/open") {
		const entries = [...params].filter(
			([name]) => !NAVIGATOR_PARAM_PATTERN.test(name),
		);
		return createPath("/alerts/open", Object.fromEntries(entries));
	}
	const [, collection, id = ""] = /^(\w+)\/([\w-]+)$/.exec(route) ?? [];
	if (collection === "shortcuts") {
		return getShortcutPath(id);
	}
	return collection === "services"
		? createPath("/links/service", { connectionId: id, tab: params.get("tab") })
		: INVALID_LINK_PATH;
}

/**
 * Returns the path that a system link opens. Any app can send one, so the path is rebuilt from an
 * allow-list of routes and parameters, none of which writes, searches for releases or opens a shell.
 */
export function resolveLink(url: string): string {
	if (isMagnetLink(url) || /^(file|content):\/\//i.test(url)) {
		return createPath("/links/download", { uri: url });
	}
	const [, path = "", query] =
		/^(?:https?:\/\/[^/?#]*|[a-z][\w+.-]*:\/\/)?([^?#]*)(\?[^#]*)?/i.exec(
			url,
		) ?? [];
	return resolveAppRoute(
		path.split("/").filter(Boolean).join("/"),
		new URLSearchParams(query),
	);
}
