// Nothing here loads ssh2 or xterm.js; their modules are imported on first use.
export { isHostKeyFailure } from "./host-key";
export { testSshHost } from "./login";
export type { SshClientOptions } from "./session-manager";
export * from "./sftp/remote-path";
export type * from "./sftp/sftp-channel";
export type {
	ByteSource,
	TransferOptions,
	TransferProgress,
} from "./sftp/transfer";
export * from "./ssh-client";
export type * from "./ssh-connector";
export { encodeTextChange, type TerminalKey } from "./terminal/key-encoding";
export type { RemoteTerminal } from "./terminal/remote-terminal";
export type * from "./terminal/terminal-frame";
