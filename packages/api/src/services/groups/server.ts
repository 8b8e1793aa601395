import type { HttpServiceDefinition } from "../../service-definition";
import { tdarrDefinition } from "../tdarr";
import { unraidDefinition } from "../unraid";

export const serverDefinitions: HttpServiceDefinition[] = [
	unraidDefinition,
	tdarrDefinition,
];
