import type { ServiceTab } from "../../components/services/service-tab";
import {
	ContainerIcon,
	CpuIcon,
	DirectoryIcon,
	TerminalIcon,
} from "../../primitives/icons";
import { ContainersTab } from "./containers-tab";
import { FilesTab } from "./files/files-tab";
import { withHostKeyGate } from "./host-key-gate";
import { ProcessesTab } from "./processes/processes-tab";
import { TerminalHeaderActions } from "./terminal/header-actions";
import { TerminalTab } from "./terminal/terminal-tab";

export const sshTabs: ServiceTab[] = [
	{
		id: "terminal",
		labelKey: "ssh.terminal.title",
		icon: TerminalIcon,
		capability: "shell",
		Content: withHostKeyGate(TerminalTab),
		HeaderActions: TerminalHeaderActions,
		hidesServicesButton: true,
	},
	{
		id: "processes",
		labelKey: "ssh.processes.title",
		icon: CpuIcon,
		capability: "shell",
		Content: withHostKeyGate(ProcessesTab),
	},
	{
		id: "containers",
		labelKey: "ssh.containers",
		icon: ContainerIcon,
		capability: "shell",
		Content: withHostKeyGate(ContainersTab),
	},
	{
		id: "files",
		labelKey: "ssh.files.title",
		icon: DirectoryIcon,
		capability: "shell",
		Content: withHostKeyGate(FilesTab),
	},
];
