import type { ServiceTab } from "../../components/services/service-tab";

export const indexersTabs: ServiceTab[] = [];
