import type { HttpServiceDefinition } from "../../service-definition";

export const requestsDefinitions: HttpServiceDefinition[] = [];
