import { execFile } from "node:child_process";
import { randomBytes } from "node:crypto";
import path from "node:path";
import { promisify } from "node:util";
import { Client, type QueryResultRow } from "pg";
import { generateVAPIDKeys } from "web-push";
import { findFreePort } from "../free-port";
import { type ServerProcess, startProcess, waitUntil } from "../server-process";

const RELAY_DIRECTORY = path.join(import.meta.dirname, "../../../apps/relay");

export interface RelayInstance extends ServerProcess {
	url: string;
}

/** A new migrated database, and the instances of the production build that share it. */
export interface RelayDeployment {
	/** Starts the process without waiting until it listens. */
	spawnInstance(settings?: NodeJS.Dict<string>): Promise<RelayInstance>;
	startInstance(settings?: NodeJS.Dict<string>): Promise<RelayInstance>;
	stopInstances(): Promise<void>;
	runQuery(sql: string, values?: unknown[]): Promise<QueryResultRow[]>;
	/** Stops the instances and drops the database. */
	destroy(): Promise<void>;
}

async function runQuery(databaseUrl: string, sql: string, values?: unknown[]) {
	const client = new Client(databaseUrl);
	await client.connect();
	try {
		return (await client.query(sql, values)).rows;
	} finally {
		await client.end();
	}
}

async function createDatabase() {
	const serverUrl = process.env.DATABASE_URL;
	if (!serverUrl) {
		throw new Error(
			"DATABASE_URL must name a PostgreSQL server and a role that can create databases",
		);
	}
	const name = `palmrack_test_${randomBytes(6).toString("hex")}`;
	await runQuery(serverUrl, `CREATE DATABASE ${name}`);
	const url = new URL(serverUrl);
	url.pathname = name;
	return {
		url: url.href,
		drop: () => runQuery(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
	};
}

async function runScript(name: string, databaseUrl: string): Promise<void> {
	await promisify(execFile)("npm", ["run", name], {
		cwd: RELAY_DIRECTORY,
		env: { ...process.env, DATABASE_URL: databaseUrl, DO_NOT_TRACK: "1" },
	});
}

async function waitUntilHealthy(instance: RelayInstance): Promise<void> {
	const hasExited = () => instance.child.exitCode !== null;
	await waitUntil(
		async () => hasExited() || (await fetch(`${instance.url}/health`)).ok,
		"the relay is healthy",
	);
	if (hasExited()) {
		throw new Error(`The relay exited at start-up:\n${instance.getOutput()}`);
	}
}

export async function createRelayDeployment(): Promise<RelayDeployment> {
	const database = await createDatabase();
	await Promise.all([
		runScript("build", database.url),
		runScript("migrate", database.url),
	]);
	const { publicKey, privateKey } = generateVAPIDKeys();
	const instances: ServerProcess[] = [];

	const deployment: RelayDeployment = {
		async spawnInstance(settings) {
			const port = settings?.PORT ?? (await findFreePort());
			const instance = await startProcess(process.execPath, ["dist/main.js"], {
				cwd: RELAY_DIRECTORY,
				env: {
					NODE_ENV: "production",
					DATABASE_URL: database.url,
					PORT: String(port),
					VAPID_SUBJECT: "mailto:operator@example.test",
					VAPID_PUBLIC_KEY: publicKey,
					VAPID_PRIVATE_KEY: privateKey,
					RATE_LIMIT_PER_MINUTE: "100000",
					...settings,
				},
			});
			instances.push(instance);
			return { ...instance, url: `http://127.0.0.1:${port}` };
		},
		async startInstance(settings) {
			const instance = await deployment.spawnInstance(settings);
			await waitUntilHealthy(instance);
			return instance;
		},
		async stopInstances() {
			await Promise.all(instances.splice(0).map((instance) => instance.stop()));
		},
		runQuery: (sql, values) => runQuery(database.url, sql, values),
		async destroy() {
			await deployment.stopInstances();
			await database.drop();
		},
	};
	return deployment;
}
