import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Linking } from "react-native";
import { phoneDocuments } from "../../services/device/phoneDocuments";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));

function mockPickedFile(bytes) {
  const copy = { size: bytes.length, bytes: jest.fn(async () => bytes), delete: jest.fn() };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: "Roster.csv", uri: "file:///cache/1.csv" }] });
  File.mockImplementation(() => copy);
  return copy;
}

test("a picked file is read as bytes", async () => {
  const bytes = new Uint8Array([0x5a, 0x6f, 0xeb]);
  mockPickedFile(bytes);
  expect(await phoneDocuments.pickSpreadsheet(3)).toEqual({ name: "Roster.csv", bytes });
  expect(File).toHaveBeenLastCalledWith("file:///cache/1.csv");
});

test("a file over the limit is never read into memory", async () => {
  const copy = mockPickedFile(new Uint8Array(4));
  expect(await phoneDocuments.pickSpreadsheet(3)).toEqual({ name: "Roster.csv" });
  expect(copy.bytes).not.toHaveBeenCalled();
});

test.each([3, 4])("the cached copy of a %i-byte file is deleted, with maxBytes 3", async (size) => {
  const copy = mockPickedFile(new Uint8Array(size));
  await phoneDocuments.pickSpreadsheet(3);
  expect(copy.delete).toHaveBeenCalled();
});

test("cancelling the picker resolves to undefined", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneDocuments.pickSpreadsheet(3)).toBeUndefined();
});

test("a download is handed to the system", async () => {
  await phoneDocuments.downloadFile("https://rollaway.test/media/exports/1/tables?link=a");
  expect(Linking.openURL).toHaveBeenCalledWith("https://rollaway.test/media/exports/1/tables?link=a");
});
