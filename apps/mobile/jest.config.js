const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.ts?(x)"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  // Node's `Response`, which the stand-in answers with, needs these to be real.
  fakeTimers: { doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] },
});

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 120_000,
  maxWorkers: 2,
};
