import type { HttpServiceDefinition } from "../../service-definition";
import { sabnzbdDefinition } from "../sabnzbd";

export const downloadsDefinitions: HttpServiceDefinition[] = [
	sabnzbdDefinition,
];
