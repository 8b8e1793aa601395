import type { HttpServiceDefinition } from "../../service-definition";

export const libraryDefinitions: HttpServiceDefinition[] = [];
