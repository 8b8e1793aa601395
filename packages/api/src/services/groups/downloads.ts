import type { HttpServiceDefinition } from "../../service-definition";

export const downloadsDefinitions: HttpServiceDefinition[] = [];
