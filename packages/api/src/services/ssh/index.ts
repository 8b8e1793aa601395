import type { SshServiceDefinition } from "../../service-definition";

export const sshDefinition: SshServiceDefinition = {
	kind: "ssh",
	protocol: "ssh",
	displayName: "SSH",
	category: "server",
	defaultPort: 22,
	authTypes: ["password", "sshKey"],
};
