import cors from "cors";
import type { RequestHandler } from "express";
import onHeaders from "on-headers";
import { COOKIE_HEADER, SET_COOKIE_HEADER } from "./transport";

const imitateNativeClient: RequestHandler = (request, response, next) => {
	request.headers.cookie = request.get(COOKIE_HEADER);
	// A phone sends neither header, and qBittorrent rejects both.
	delete request.headers.origin;
	delete request.headers.referer;
	onHeaders(response, () =>
		response.setHeader(
			SET_COOKIE_HEADER,
			response.getHeader("set-cookie") ?? "",
		),
	);
	next();
};

/** Lets the browser preview call a fake as the phone does. */
export const previewMiddleware: RequestHandler[] = [
	cors({ exposedHeaders: "*", maxAge: 3600 }),
	imitateNativeClient,
];
