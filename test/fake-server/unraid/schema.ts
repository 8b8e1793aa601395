import { satisfies } from "compare-versions";
import { memoize } from "es-toolkit";
import { buildSchema } from "graphql";

/** Returns the subset of the API that the app uses, as `apiVersion` has it. Output enums are plain strings. */
export const getSchema = memoize((apiVersion: string) => {
	const includeFields = (versionRange: string, fields: string) =>
		satisfies(apiVersion, versionRange) ? fields : "";
	const dockerUpdateRange = "4.29.0 || >=4.30.0";
	return buildSchema(`
		scalar BigInt
		scalar JSON
		scalar PrefixedID

		type Query {
			array: UnraidArray!
			vars: Vars!
			parityHistory: [ParityCheck!]!
			shares: [Share!]!
			notifications: Notifications!
			info: Info!
			docker: Docker${includeFields("<4.37.8", "!")}
			vms: Vms
			${includeFields(">=4.14.0", "metrics: Metrics!")}
		}
		type Mutation {
			docker: DockerMutations!
			vm: VmMutations!
			parityCheck: ParityCheckMutations!
			archiveNotification(id: PrefixedID!): Notification!
		}

		type UnraidArray {
			state: String!
			capacity: ArrayCapacity!
			parities: [ArrayDisk!]!
			disks: [ArrayDisk!]!
			caches: [ArrayDisk!]!
			boot: ArrayDisk
			${includeFields(">=4.16.0", "parityCheckStatus: ParityCheck!")}
		}
		type ArrayCapacity { kilobytes: Capacity! }
		type Capacity { total: String!, used: String! }
		type ArrayDisk {
			id: PrefixedID!, name: String, device: String, status: String, temp: Int
			size: BigInt, fsUsed: BigInt, fsFree: BigInt, numErrors: BigInt
			warning: Int, critical: Int
			${includeFields(">=4.21.0", "isSpinning: Boolean")}
		}
		type ParityCheck {
			status: String!, progress: Int, speed: String, date: String, duration: Int, errors: Int
		}
		type Vars {
			version: String, mdResyncAction: String, sbSyncErrs: Int
			mdNumMissing: Int, mdNumDisabled: Int, mdNumInvalid: Int
		}
		type ParityCheckMutations {
			start(correct: Boolean!): JSON!, pause: JSON!, resume: JSON!, cancel: JSON!
		}
		type Share { id: PrefixedID!, name: String, comment: String, used: BigInt, free: BigInt }

		enum NotificationType { UNREAD }
		enum Importance { INFO, WARNING, ALERT }
		input NotificationFilter {
			type: NotificationType!, importance: Importance, offset: Int!, limit: Int!
		}
		type Notifications { list(filter: NotificationFilter!): [Notification!]! }
		type Notification {
			id: PrefixedID!, title: String!, subject: String!, description: String!
			importance: Importance!, timestamp: String
		}

		type Info { os: Os!, ${includeFields(">=4.15.0", "versions: Versions!")} }
		type Os { hostname: String, uptime: String }
		type Versions { core: CoreVersions! }
		type CoreVersions { unraid: String, api: String }
		type Metrics { cpu: Cpu, memory: Memory }
		type Cpu { percentTotal: Float! }
		type Memory { total: BigInt!, available: BigInt! }

		type Docker {
			containers(skipCache: Boolean! = false): [Container!]!
			${includeFields(dockerUpdateRange, "logs(id: PrefixedID!, tail: Int): Logs!")}
		}
		type Container {
			id: PrefixedID!, names: [String!]!, image: String!
			state: String!, status: String!, autoStart: Boolean!
		}
		type Logs { lines: [LogLine!]! }
		type LogLine { timestamp: String!, message: String! }
		type DockerMutations {
			start(id: PrefixedID!): Container!
			stop(id: PrefixedID!): Container!
			${includeFields(dockerUpdateRange, "unpause(id: PrefixedID!): Container!")}
			${includeFields(">=4.36.0", "restart(id: PrefixedID!): Container!")}
		}
		type Vms { domains: [Vm!] }
		type Vm { id: PrefixedID!, name: String, state: String! }
		type VmMutations {
			start(id: PrefixedID!): Boolean!
			stop(id: PrefixedID!): Boolean!
			resume(id: PrefixedID!): Boolean!
			forceStop(id: PrefixedID!): Boolean!
		}
	`);
});
