import { afterEach } from "vitest";
import { stopServers } from "./test-server";

afterEach(stopServers);
