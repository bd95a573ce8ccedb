import { startPostgres } from "@yacht-charter/test-kit/postgres";

export default async function ({ provide }) {
  const given = process.env.TEST_DATABASE_URL;
  const started = given ? undefined : await startPostgres({ fsync: "off" });
  provide("postgresUrl", given ?? started.url);
  return () => started?.stop();
}
