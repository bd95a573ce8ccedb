packages:
  - apps/*
  - packages/*
  - tests

catalog:
  date-fns: ^4.4.0
  fast-check: ^4.11.1
  vitest: ~4.1.12
  zod: ^4.7.3

# These download binaries or report installs, and nothing here needs them to.
ignoredBuiltDependencies:
  - "@scarf/scarf"
  - "@sentry/cli"
  - esbuild
  - unrs-resolver
