import { existsSync } from "node:fs";
import { defineConfig } from "@prisma/orm-postgres/config";
import { definePrismaConfig } from "prisma/config";

if (existsSync(".env")) {
	process.loadEnvFile();
}

export default definePrismaConfig({
	orm: defineConfig({
		contract: "./src/prisma/contract.prisma",
		db: { connection: process.env.DATABASE_URL },
	}),
});
