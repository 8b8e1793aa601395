import common from "./en.json";
import downloads from "./parts/downloads.json";
import indexers from "./parts/indexers.json";
import library from "./parts/library.json";
import media from "./parts/media.json";
import requests from "./parts/requests.json";
import server from "./parts/server.json";
import ssh from "./parts/ssh.json";

export const en = {
	...common,
	...downloads,
	...indexers,
	...library,
	...media,
	...requests,
	...server,
	...ssh,
};
