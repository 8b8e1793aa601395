// ssh2 uses the global `Buffer` while it loads, so this import comes first.
import "./buffer-polyfill";
import { createSsh2Connector } from "@palmrack/api/src/ssh/ssh2/ssh2-connector";
import { openTcpStream } from "./tcp-stream";

export const connector = createSsh2Connector(openTcpStream);
