import type { HttpServiceDefinition } from "../../service-definition";

export const mediaDefinitions: HttpServiceDefinition[] = [];
