// One contract for the storage module and its fake.
import { clearAllMockStorages } from "@react-native-async-storage/async-storage/jest";

import { createFakeStorage } from "../../test/fakes/storage";
import { createStorage } from "./storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest"),
);

afterEach(clearAllMockStorages);

describe.each([
  ["the storage module", createStorage],
  ["the fake storage", () => createFakeStorage()],
])("%s", (description, openStorage) => {
  test("reads back what was written, and null for a missing key", async () => {
    const storage = openStorage("main");
    await storage.setMany({ a: "Gångjärn 🔩", b: "" });
    expect(await storage.getMany(["a", "b", "c"])).toEqual({ a: "Gångjärn 🔩", b: "", c: null });
  });

  test("overwrites only the given keys", async () => {
    const storage = openStorage("main");
    await storage.setMany({ a: "1", b: "2" });
    await storage.setMany({ a: "3" });
    expect(await storage.getMany(["a", "b"])).toEqual({ a: "3", b: "2" });
  });

  test("removes keys, and ignores missing ones", async () => {
    const storage = openStorage("main");
    await storage.setMany({ a: "1", b: "2" });
    await storage.removeMany(["a", "c"]);
    expect(await storage.getAllKeys()).toEqual(["b"]);
  });

  test("takes thousands of keys in one call", async () => {
    const storage = openStorage("main");
    const texts = Object.fromEntries(
      Array.from({ length: 2600 }, (_, index) => [`key${index}`, "x"]),
    );
    await storage.setMany(texts);
    expect(await storage.getMany(Object.keys(texts))).toEqual(texts);
  });

  test("keeps databases apart", async () => {
    await openStorage("main").setMany({ a: "1" });
    expect(await openStorage("other").getAllKeys()).toEqual([]);
  });
});
