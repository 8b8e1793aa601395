import { createBazarrFake } from "../bazarr";
import { createProwlarrFake } from "../prowlarr";

export const indexersFakes = {
	bazarr: createBazarrFake,
	prowlarr: createProwlarrFake,
};
