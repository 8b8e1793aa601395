import type { HttpServiceDefinition } from "../../service-definition";
import { bazarrDefinition } from "../bazarr";
import { prowlarrDefinition } from "../prowlarr";

export const indexersDefinitions: HttpServiceDefinition[] = [
	bazarrDefinition,
	prowlarrDefinition,
];
