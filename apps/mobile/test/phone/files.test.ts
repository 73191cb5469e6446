import { File, Paths } from "expo-file-system";
import { createPhoneFiles } from "../../services/media/phoneFiles";

// These run on expo-file-system's JavaScript layer, over the in-memory native mock that it ships.

let fileCount = 0;
const createId = () => `file-${fileCount++}`;
const files = createPhoneFiles(createId);

function createTemporaryFile(bytes = [1, 2, 3, 4, 5]) {
  const file = new File(Paths.cache, `${createId()}.mov`);
  file.write(Uint8Array.from(bytes));
  return file.uri;
}

test("a read returns only the requested range", async () => {
  const file = await files.open(createTemporaryFile());
  expect([...(await file.read(1, 3))]).toEqual([2, 3]);
});

test("a read stops at the end of the file", async () => {
  const file = await files.open(createTemporaryFile());
  expect([...(await file.read(3, 100))]).toEqual([4, 5]);
});

test("keeping a recording moves it from the cache to the documents directory", async () => {
  const uri = createTemporaryFile();
  await files.keep(uri, "coach/clips/1.mov");
  expect(new File(uri).exists).toBe(false);
  expect(await files.find("coach/clips/1.mov")).toMatchObject({
    size: 5,
    uri: expect.stringContaining(Paths.document.uri),
  });
});

test("removing an account's prefix keeps other accounts' recordings", async () => {
  await files.keep(createTemporaryFile(), "first/clips/1.mov");
  await files.keep(createTemporaryFile(), "second/clips/1.mov");
  await files.remove("first/");
  expect(await files.find("first/clips/1.mov")).toBeUndefined();
  expect(await files.find("second/clips/1.mov")).toBeDefined();
});

test("discarding a temporary file that was already kept does nothing", async () => {
  const uri = createTemporaryFile();
  await files.keep(uri, "coach/clips/2.mov");
  await files.discard(uri);
  expect(await files.find("coach/clips/2.mov")).toBeDefined();
});

test("a draft can overwrite earlier bytes without truncating the file", async () => {
  const draft = await files.draft({ fileExtension: ".mp4" });
  await draft.write(Uint8Array.of(1, 2, 3, 4), 0);
  await draft.write(Uint8Array.of(9), 1);
  expect([...(await new File(await draft.close()).bytes())]).toEqual([1, 9, 3, 4]);
});
