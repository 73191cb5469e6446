import { startS3 } from "./s3";

/** With TEST_INSTANCES above 1, starts one SeaweedFS for every test file, and returns the teardown. */
export default async function setUpSharedS3(): Promise<(() => Promise<void>) | undefined> {
  if (Number(process.env.TEST_INSTANCES ?? 1) === 1) return undefined;
  const server = await startS3();
  process.env.ROLLAWAY_SHARED_S3_URL = server.url;
  return server.stop;
}
