import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import Text from "../Text";
import Field from "./Field";
import InputFrame from "./InputFrame";
import TextInput from "./TextInput";

/** The field `name` of a react-hook-form `control`. */
export default function TextField({ control, name, label, hint, prefix, suffix, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;
  return (
    <Field label={label} error={error} hint={hint}>
      <InputFrame isFocused={isFocused} isInvalid={fieldState.invalid}>
        {Boolean(prefix) && <Affix text={prefix} />}
        <TextInput
          ref={ref}
          label={label}
          accessibilityHint={error}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(suffix) && <Affix text={suffix} />}
      </InputFrame>
    </Field>
  );
}

function Affix({ text }) {
  return (
    <Text variant="input" color="textMuted" maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  multiline: { minHeight: 84, paddingVertical: 14, textAlignVertical: "top" },
});
