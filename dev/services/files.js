import { throwIfFlagIsSet } from "./faults";

export const files = {
  async shareFile({ name, text, mimeType }) {
    throwIfFlagIsSet("isSharingFailing");
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
      function handleClose() {
        const [file] = input.files;
        input.remove();
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      }
      input.addEventListener("change", handleClose);
      input.addEventListener("cancel", handleClose);
      document.body.append(input);
      input.click();
    }),
};
