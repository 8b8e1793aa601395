import type { Login } from "@palmrack/models";
import { attempt } from "es-toolkit";
import ipaddr from "ipaddr.js";
import type {
	HttpServiceDefinition,
	ServiceDefinition,
} from "../service-definition";

const HTTPS_PORTS = ["443", "8443"];
const PRIVATE_NAME_PATTERN =
	/^[^.]+$|\.(local|lan|home|internal|localdomain|home\.arpa|ts\.net)\.?$/;

export interface ServiceAddress {
	/** Base URL without credentials, query, API path or trailing slash. */
	url: string;
	/** The credentials that were typed into the URL. */
	login?: Login;
}

type UrlRules = Pick<
	ServiceDefinition,
	"protocol" | "defaultPort" | "pastedPathPattern"
>;

/** True when the host of `url` resolves or routes only inside a LAN or VPN. */
export function isPrivateUrl(url: string): boolean {
	const hostname = new URL(url).hostname.replace(/^\[|\]$/g, "");
	return ipaddr.isValid(hostname)
		? ipaddr.process(hostname).range() !== "unicast"
		: PRIVATE_NAME_PATTERN.test(hostname);
}

function decodeUserInfo(text: string): string {
	// A "%" that starts no escape sequence was typed literally.
	return text.replace(/(%[\da-f]{2})+/gi, (escapes) => {
		const [, decodedText] = attempt(() => decodeURIComponent(escapes));
		return decodedText ?? escapes;
	});
}

/** Returns the origin for an address that was typed without a scheme and parsed as HTTP. */
function inferOrigin(
	url: URL,
	typedPort: string | undefined,
	defaultPort: number,
): string {
	if (typedPort ? HTTPS_PORTS.includes(typedPort) : !isPrivateUrl(url.href)) {
		return new URL(`https://${url.host}`).origin;
	}
	const isBareHost = !typedPort && url.pathname === "/";
	return isBareHost
		? new URL(`http://${url.hostname}:${defaultPort}`).origin
		: url.origin;
}

/** Repeats until nothing changes, so that a saved URL parses to itself. */
function removePastedPath(path: string, pattern?: RegExp): string {
	const basePath = pattern ? path.replace(pattern, "") : path;
	return basePath === path ? path : removePastedPath(basePath, pattern);
}

/** Normalises an address as a user types or pastes it. Returns undefined when it is not one. */
export function parseServiceUrl(
	input: string,
	rules: UrlRules,
): ServiceAddress | undefined {
	const [, typedScheme, remainder = ""] =
		/^(?:([a-z]+):\/\/)?([^\s/\\]\S*)$/i.exec(input.trim()) ?? [];
	const scheme = typedScheme?.toLowerCase();
	const allowedSchemes =
		rules.protocol === "ssh" ? ["ssh", "sftp"] : ["http", "https"];
	const [, url] = attempt(
		() => new URL(`${scheme === "https" ? "https" : "http"}://${remainder}`),
	);
	if (
		!url ||
		(scheme && !allowedSchemes.includes(scheme)) ||
		allowedSchemes.includes(url.hostname)
	) {
		return undefined;
	}
	// An unescaped "/", "?" or "#" in a password would make the username the host.
	if (/[^/]@/.test(url.pathname + url.search + url.hash)) {
		return undefined;
	}
	const hasLogin = url.username !== "" || url.password !== "";
	const login = hasLogin
		? {
				username: decodeUserInfo(url.username),
				password: decodeUserInfo(url.password),
			}
		: undefined;
	const typedPort = /^[^/?#]*:(\d+)(?:[/?#]|$)/.exec(remainder)?.[1];
	if (rules.protocol === "ssh") {
		return {
			url: `ssh://${url.hostname}:${typedPort ?? rules.defaultPort}`,
			login,
		};
	}
	const origin = scheme
		? url.origin
		: inferOrigin(url, typedPort, rules.defaultPort);
	const path = url.pathname.replace(/\/+/g, "/").replace(/\/$/, "");
	return {
		url: origin + removePastedPath(path, rules.pastedPathPattern),
		login,
	};
}

/** Separates the part of `url` that `endpointPathPattern` matches, if there is one. */
export function splitEndpointUrl(
	url: string,
	{ endpointPathPattern }: HttpServiceDefinition,
): { baseUrl: string; endpointPath?: string } {
	const endpointPath = endpointPathPattern?.exec(new URL(url).pathname)?.[0];
	return endpointPath
		? { baseUrl: url.slice(0, -endpointPath.length), endpointPath }
		: { baseUrl: url };
}
