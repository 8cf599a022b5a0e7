import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { files } from "./files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("shareFile shares the latest text when the name was used before", async () => {
  const file = { name: "backup.json", mimeType: "application/json" };
  await files.shareFile({ ...file, text: "the first, longer text" });
  await files.shareFile({ ...file, text: "Gångjärn" });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe("Gångjärn");
  expect(options).toEqual({ mimeType: "application/json" });
});

test("pickFile gives the size and the text when the picker reports no size", async () => {
  const pickedFile = new File(Paths.cache, "picked");
  pickedFile.create();
  pickedFile.write("{}");
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: pickedFile.uri, size: null }],
  });
  const { byteCount, readText } = await files.pickFile();
  expect([byteCount, await readText()]).toEqual([2, "{}"]);
});

test("pickFile resolves null when the user cancels", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});
