import type { Query } from "../../http/encoding";
import type { ServiceRequest } from "../../http/service-request";

/** What differs between Jellyfin and Emby, which both descend from MediaBrowser. */
export interface MediaBrowserDialect {
	pathPrefix: string;
	librariesPath: string;
	/** Converts camel-case parameter names to this server's. */
	toServerQuery(query: Query): Query;
	/** Added to every query of `/Items`. */
	itemFilters?: Query;
	stopParameters?: Pick<ServiceRequest, "body">;
	scanParameters: Pick<ServiceRequest, "query" | "body">;
}
