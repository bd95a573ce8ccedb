const given = JSON.parse(process.env.FAULT_SCALE ?? "{}");

/** The short form, unless `npm run faults` gives larger numbers. */
export const scale = {
  operations: Number(given.operations ?? 2000),
  kills: Number(given.kills ?? 3),
  restarts: Number(given.restarts ?? 1),
  seed: Number(given.seed ?? 1),
};
