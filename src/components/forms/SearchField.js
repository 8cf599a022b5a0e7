import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "../Icon";
import Touchable from "../Touchable";
import InputFrame from "./InputFrame";
import TextInput from "./TextInput";

export default function SearchField({ label, query, onChange }) {
  const { t } = useTranslation();
  return (
    <InputFrame>
      <Icon name="search" color="textMuted" />
      <TextInput
        label={label}
        placeholder={label}
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== "" && (
        <Touchable
          label={t("common.clearSearch")}
          onPress={() => onChange("")}
          style={styles.clear}
        >
          <Icon name="close-circle" color="textMuted" />
        </Touchable>
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  clear: { alignItems: "flex-end", justifyContent: "center" },
});
