import { createSabnzbdFake } from "../sabnzbd";

export const downloadsFakes = { sabnzbd: createSabnzbdFake };
