import { View } from "react-native";

import Button from "../Button";
import Grid from "../layout/Grid";

/** `options` are `{ value, title }`. `value` may match none of them. */
export default function ChipGroup({ label, options, value, onChange, columnCount }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Grid columnCount={columnCount}>
        {options.map((option) => (
          <Button
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            variant={option.value === value ? "selected" : "surface"}
            size="small"
            title={option.title}
            isRepeatable
            onPress={() => onChange(option.value)}
          />
        ))}
      </Grid>
    </View>
  );
}
