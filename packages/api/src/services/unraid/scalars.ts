import { createByteCountSchema } from "../numeric-schema";

/** Capacities and file systems are in kB, although the schema documents every size as "KB". */
export const kilobytesSchema = createByteCountSchema(1000);

/** The size of a device is in KiB. */
export const kibibytesSchema = createByteCountSchema(1024);
