import { createOmbiFake } from "../ombi";
import {
	createJellyseerrFake,
	createOverseerrFake,
	createSeerrFake,
} from "../seerr";
import { createWizarrFake } from "../wizarr";

export const requestsFakes = {
	seerr: createSeerrFake,
	jellyseerr: createJellyseerrFake,
	overseerr: createOverseerrFake,
	ombi: createOmbiFake,
	wizarr: createWizarrFake,
};
