import type { HttpServiceDefinition } from "../../service-definition";

export const indexersDefinitions: HttpServiceDefinition[] = [];
