import { createTdarrFake } from "../tdarr";
import { createUnraidFake } from "../unraid";

export const serverFakes = { unraid: createUnraidFake, tdarr: createTdarrFake };
