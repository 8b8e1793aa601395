import common from "./en.json";
import activity from "./parts/activity.json";
import alerts from "./parts/alerts.json";
import downloads from "./parts/downloads.json";
import indexers from "./parts/indexers.json";
import library from "./parts/library.json";
import links from "./parts/links.json";
import media from "./parts/media.json";
import requests from "./parts/requests.json";
import search from "./parts/search.json";
import server from "./parts/server.json";
import ssh from "./parts/ssh.json";
import widgets from "./parts/widgets.json";

export const en = {
	...common,
	...alerts,
	...widgets,
	...links,
	...activity,
	...search,
	...downloads,
	...indexers,
	...library,
	...media,
	...requests,
	...server,
	...ssh,
};
