import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export const files = {
  /** Resolves when the share sheet closes, whether or not the user saved the file. */
  async shareFile({ name, text, mimeType }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  /** Resolves `{ byteCount, readText }`, or null when the user cancels. */
  async pickFile() {
    // Android can label a JSON file application/octet-stream, so the content decides.
    const { canceled, assets } = await getDocumentAsync({ type: "*/*" });
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
};
