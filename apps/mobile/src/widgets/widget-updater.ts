import { hasCapability } from "@palmrack/api";
import type { Connection } from "@palmrack/models";
import {
	connectionsAtom,
	dashboardAtom,
	getHostKeyAtom,
	preferencesAtom,
} from "@palmrack/state";
import { isEqual } from "es-toolkit";
import { getIsOfflineAtom } from "../hooks/use-connections";
import {
	getCacheOptions,
	getQueryOptions,
	type Resource,
} from "../queries/resource";
import type { AppRuntime } from "../runtime/app-runtime";
import { widgetDefinitions } from "./definitions";
import {
	getWidgetTimeline,
	selectConnections,
	type WidgetInput,
} from "./timeline";
import {
	type WidgetName,
	type WidgetTimeline,
	widgetNames,
} from "./widget-props";

function getWidgetInput(runtime: AppRuntime): WidgetInput {
	const { store, dependencies } = runtime;
	return {
		connections: store.get(connectionsAtom),
		dashboard: store.get(dashboardAtom),
		preferences: store.get(preferencesAtom),
		urlScheme: dependencies.widgetPublisher.urlScheme,
		now: Date.now(),
		readSnapshot<Data>(resource: Resource<Data>) {
			const options = getCacheOptions<Data>(runtime, resource);
			const data = options.initialData();
			const fetchedAt = options.initialDataUpdatedAt();
			return data === undefined || fetchedAt === undefined
				? undefined
				: { data, fetchedAt };
		},
	};
}

/** Only the user accepts a host key, on the connection's own screen. */
function needsHostKeyPrompt(
	{ store }: AppRuntime,
	{ id, kind }: Connection,
): boolean {
	return hasCapability(kind, "shell") && !store.get(getHostKeyAtom(id));
}

/** Fetches the widgets' resources and publishes their timelines. It needs no React tree. */
export class WidgetUpdater {
	private readonly runtime: AppRuntime;
	private readonly publishedTimelines = new Map<WidgetName, WidgetTimeline>();

	constructor(runtime: AppRuntime) {
		this.runtime = runtime;
	}

	/** Skips an unchanged timeline unless `isForced`, because iOS budgets reloads. Never rejects. */
	async publishWidget(
		name: WidgetName,
		{ isForced = false } = {},
	): Promise<void> {
		try {
			const timeline = getWidgetTimeline(name, getWidgetInput(this.runtime));
			if (isForced || !isEqual(timeline, this.publishedTimelines.get(name))) {
				this.publishedTimelines.set(name, timeline);
				await this.runtime.dependencies.widgetPublisher.publishTimeline(
					name,
					timeline,
				);
			}
		} catch (error) {
			this.publishedTimelines.delete(name);
			this.runtime.reportError(error);
		}
	}

	async publishAllWidgets(): Promise<void> {
		await Promise.all(widgetNames.map((name) => this.publishWidget(name)));
	}

	/** Fetches the widget's outdated resources in parallel. Each result is stored and published when it arrives. */
	async refreshWidget(
		name: WidgetName,
		{ skipsOffline = false } = {},
	): Promise<void> {
		const { runtime } = this;
		const definition = widgetDefinitions[name];
		const resources = selectConnections(definition, getWidgetInput(runtime))
			.filter((connection) => !needsHostKeyPrompt(runtime, connection))
			.filter(
				({ id }) => !(skipsOffline && runtime.store.get(getIsOfflineAtom(id))),
			)
			.flatMap(definition.getResources);
		await Promise.all(
			resources.map(async (resource) => {
				// `prefetchQuery` never rejects; the query cache reports its errors.
				await runtime.queryClient.prefetchQuery(
					getQueryOptions(runtime, resource),
				);
				runtime.snapshots.flush();
				await this.publishWidget(name);
			}),
		);
	}

	async refreshInstalledWidgets(options?: {
		skipsOffline: boolean;
	}): Promise<void> {
		const names =
			await this.runtime.dependencies.widgetPublisher.listInstalledWidgets();
		await Promise.all(names.map((name) => this.refreshWidget(name, options)));
	}
}
