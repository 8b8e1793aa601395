import type { SshAddress } from "@palmrack/api";
import TcpSockets from "react-native-tcp-socket";
import { Duplex } from "readable-stream";

/** Android connects on two shared threads, and has no timeout by default. */
const CONNECT_TIMEOUT_MS = 4_000;

function wrapSocket(socket: TcpSockets.Socket): Duplex {
	const stream = new Duplex({
		// The socket is never paused: SSH's channel windows already bound the input.
		read() {},
		// Packets that queued during a native write go out together in the next.
		writev(writes, callback) {
			if (socket.destroyed) {
				callback(new Error("The socket is closed"));
				return;
			}
			socket.write(
				Buffer.concat(Array.from(writes, ({ chunk }) => chunk)),
				undefined,
				callback,
			);
		},
		destroy(error, callback) {
			socket.destroy();
			callback(error);
		},
	});
	// The socket has its own version of the Buffer class, without the methods that ssh2 needs.
	socket.on("data", (chunk) => stream.push(Buffer.from(chunk)));
	// On Android, a write after the peer has closed throws in native code.
	socket.on("end", () => socket.destroy());
	socket.on("error", (error) => stream.destroy(error));
	socket.on("close", () => stream.destroy());
	return stream;
}

/** Resolves once connected, because the socket throws on an earlier write. */
export function openTcpStream({ hostname, port }: SshAddress): Promise<Duplex> {
	return new Promise((resolve, reject) => {
		const socket = TcpSockets.createConnection(
			{ host: hostname, port, connectTimeout: CONNECT_TIMEOUT_MS },
			() => {
				socket.setNoDelay(true);
				resolve(wrapSocket(socket));
			},
		);
		socket.once("error", reject);
	});
}
