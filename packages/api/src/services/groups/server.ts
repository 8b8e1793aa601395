import type { HttpServiceDefinition } from "../../service-definition";

export const serverDefinitions: HttpServiceDefinition[] = [];
