import type { HttpServiceDefinition } from "../../service-definition";
import { ombiDefinition } from "../ombi";
import {
	jellyseerrDefinition,
	overseerrDefinition,
	seerrDefinition,
} from "../seerr";
import { wizarrDefinition } from "../wizarr";

export const requestsDefinitions: HttpServiceDefinition[] = [
	seerrDefinition,
	jellyseerrDefinition,
	overseerrDefinition,
	ombiDefinition,
	wizarrDefinition,
];
