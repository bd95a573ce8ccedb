import { existsSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { seedCompany } from "../sample/seed.ts";
import { demoPlan } from "./plan.ts";

const DATA_DIR = "./data-demo";

if (!existsSync(DATA_DIR)) {
  console.log("Inventing a sample fleet");
  // Seeded aside, so that an interrupted start leaves no half-filled demo.
  const unfinished = `${DATA_DIR}-unfinished`;
  await rm(unfinished, { recursive: true, force: true });
  await seedCompany({ DATA_DIR: unfinished }, demoPlan);
  await rename(unfinished, DATA_DIR);
}

// Blank, not absent, so that a .env file cannot point the demo at a real database or mail server.
Object.assign(process.env, { DATA_DIR, DATABASE_URL: "", SMTP_URL: "" });
await import("../../bin/yacht-charter.js");
console.log(
  `The company and its clients are invented. Delete ${DATA_DIR} to start afresh.`,
);
console.log(
  `Sign in as ${demoPlan.ownerEmail} for the operator, or as agent@example.com for an agent.\n`,
);
