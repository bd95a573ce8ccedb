import { config } from "zod";

// Zod tries `eval` as it builds its first schema, which the web build's security policy forbids and logs.
config({ jitless: true });
