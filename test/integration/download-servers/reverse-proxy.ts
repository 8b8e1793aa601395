import { execFileSync } from "node:child_process";
import { join } from "node:path";
import type { Login } from "@palmrack/models";
import { findFreePort } from "../../support/free-port";
import { launchServer } from "./launch";

const PATH_PREFIX = "/apps/downloads";

export interface ReverseProxy {
	httpsUrl: string;
	/** Redirects to `httpsUrl`. */
	httpUrl: string;
	/** The self-signed certificate and its key, in PEM format. */
	certificate: string;
	stop(): Promise<void>;
}

function generateCertificate(): string {
	const args =
		"req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -keyout - -days 1 -subj /CN=proxy -addext subjectAltName=IP:127.0.0.1";
	return execFileSync("openssl", args.split(" "), {
		encoding: "utf8",
		stdio: "pipe",
	});
}

/**
 * Starts nginx in front of `upstreamUrl`, with TLS and a path prefix. With
 * `login` it requires Basic authentication, and does not forward that header.
 */
export async function startReverseProxy(
	upstreamUrl: string,
	login?: Login,
): Promise<ReverseProxy> {
	const [httpsPort, httpPort] = await Promise.all([
		findFreePort(),
		findFreePort(),
	]);
	const certificate = generateCertificate();
	const authenticationConfig =
		'auth_basic proxy; auth_basic_user_file htpasswd; proxy_set_header Authorization "";';
	const { stop } = await launchServer((directory) => ({
		files: {
			"certificate.pem": certificate,
			htpasswd: login ? `${login.username}:{PLAIN}${login.password}\n` : "",
			"nginx.conf": `daemon off;
master_process off;
pid ${directory}/nginx.pid;
events {}
http {
	access_log off;
	client_body_temp_path ${directory}/body;
	proxy_temp_path ${directory}/proxy;
	server {
		listen 127.0.0.1:${httpPort};
		return 301 https://$host:${httpsPort}$request_uri;
	}
	server {
		listen 127.0.0.1:${httpsPort} ssl;
		ssl_certificate certificate.pem;
		ssl_certificate_key certificate.pem;
		location ${PATH_PREFIX}/ {
			${login ? authenticationConfig : ""}
			proxy_pass ${upstreamUrl}/;
		}
	}
}
`,
		},
		commands: [
			{
				commandLine: `nginx -e stderr -c ${join(directory, "nginx.conf")}`,
				port: httpsPort,
			},
		],
	}));
	return {
		httpsUrl: `https://127.0.0.1:${httpsPort}${PATH_PREFIX}`,
		httpUrl: `http://127.0.0.1:${httpPort}${PATH_PREFIX}`,
		certificate,
		stop,
	};
}
