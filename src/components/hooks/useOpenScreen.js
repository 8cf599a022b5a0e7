import { useNavigation } from "@react-navigation/native";

/** Returns `openScreen(name, params)`, which resolves when the user is back on the current screen. */
export default function useOpenScreen() {
  const navigation = useNavigation();
  return (name, params) =>
    new Promise((resolve) => {
      const unsubscribe = navigation.addListener("focus", () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate(name, params);
    });
}
