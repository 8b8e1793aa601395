import { type RequestHandler, Router } from "express";
import {
	type FakeNotification,
	type NotificationState,
	postPayload,
} from "./webhook-events";

const TEST_MEDIA_BY_APP_NAME: Record<string, object> = {
	Sonarr: {
		series: { id: 1, title: "Test Title", path: "C:\\testpath", tvdbId: 1234 },
		episodes: [
			{ id: 123, seasonNumber: 1, episodeNumber: 1, title: "Test title" },
		],
	},
	Radarr: {
		movie: {
			id: 1,
			title: "Test Title",
			year: 1970,
			folderPath: "C:\\testpath",
		},
	},
	Lidarr: {
		artist: { id: 1, name: "Test Name", path: "C:\\testpath" },
		albums: [{ id: 123, title: "Test title" }],
	},
};

function toValidationFailures(propertyName: string, errorMessage: string) {
	return [{ propertyName, errorMessage, severity: "error" }];
}

/** Posts a Test event to the webhook in the request body, and ends the request if that fails. */
function createTestEventHandler(appName: string): RequestHandler {
	const payload = {
		eventType: "Test",
		instanceName: appName,
		...TEST_MEDIA_BY_APP_NAME[appName],
	};
	return async (request, response, next) => {
		// Only an update honours `forceSave`.
		if (request.method === "PUT" && request.query.forceSave === "true") {
			return next();
		}
		const status = await postPayload(request.body, payload).catch(
			() => undefined,
		);
		if (status === undefined) {
			response.status(500).json({ message: "Connection refused" });
		} else if (status >= 400) {
			response
				.status(400)
				.json(
					toValidationFailures(
						"Url",
						`Unable to post to webhook: HTTP request failed: [${status}]`,
					),
				);
		} else {
			next();
		}
	};
}

/** Serves the routes below `notification`. */
export function createNotificationRouter(
	appName: string,
	state: NotificationState,
): Router {
	const getNotifications = () => state.notifications ?? [];
	const getOtherNotifications = (excludedId: number) =>
		getNotifications().filter(({ id }) => id !== excludedId);
	const sendTestEvent = createTestEventHandler(appName);
	const requireUniqueName: RequestHandler = ({ body }, response, next) => {
		if (getOtherNotifications(body.id).some(({ name }) => name === body.name)) {
			response
				.status(400)
				.json(toValidationFailures("Name", "Should be unique"));
		} else {
			next();
		}
	};
	const saveNotification = (notification: FakeNotification) => {
		state.notifications = [
			...getOtherNotifications(notification.id),
			notification,
		];
		return notification;
	};

	const router = Router();
	router.param("id", (_request, response, next, notificationId) => {
		if (getNotifications().some(({ id }) => id === Number(notificationId))) {
			next();
		} else {
			response.status(404).json({ message: "NotFound" });
		}
	});
	router.get("/", (_request, response) => {
		response.json(getNotifications());
	});
	router.post("/", requireUniqueName, sendTestEvent, ({ body }, response) => {
		const lastId = Math.max(0, ...getNotifications().map(({ id }) => id));
		response.status(201).json(saveNotification({ ...body, id: lastId + 1 }));
	});
	router.post(
		"/test",
		requireUniqueName,
		sendTestEvent,
		(_request, response) => {
			response.status(appName === "Radarr" ? 204 : 200).end();
		},
	);
	router.put(
		"/:id",
		requireUniqueName,
		sendTestEvent,
		({ body, params }, response) => {
			response
				.status(202)
				.json(saveNotification({ ...body, id: Number(params.id) }));
		},
	);
	router.delete("/:id", ({ params }, response) => {
		state.notifications = getOtherNotifications(Number(params.id));
		response.json({});
	});
	return router;
}
