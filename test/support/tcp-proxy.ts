import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

export interface TcpProxy {
	port: number;
	/** Closes the open connections. New ones are still accepted. */
	dropConnections(): void;
	/** Stops forwarding on the open connections without closing them, as a lost route does. */
	stallConnections(): void;
	stop(): void;
}

/** Forwards a loopback port to `targetPort`, with half of `roundTripMs` added in each direction. */
export async function startTcpProxy(
	targetPort: number,
	roundTripMs = 0,
): Promise<TcpProxy> {
	const sockets: Socket[] = [];

	function forwardData(source: Socket, target: Socket): void {
		sockets.push(source);
		source.on("data", (chunk) =>
			setTimeout(() => target.write(chunk), roundTripMs / 2),
		);
		source.on("close", () => setTimeout(() => target.end(), roundTripMs / 2));
		source.on("error", () => target.destroy());
	}

	function dropConnections(): void {
		for (const socket of sockets) {
			socket.destroy();
		}
	}

	const server = createServer({ noDelay: true }, (clientSocket) => {
		const serverSocket = connect({
			host: "127.0.0.1",
			port: targetPort,
			noDelay: true,
		});
		forwardData(clientSocket, serverSocket);
		forwardData(serverSocket, clientSocket);
	}).listen(0, "127.0.0.1");
	await once(server, "listening");
	return {
		port: (server.address() as AddressInfo).port,
		dropConnections,
		stallConnections() {
			for (const socket of sockets) {
				socket.pause();
			}
		},
		stop() {
			dropConnections();
			server.close();
		},
	};
}
