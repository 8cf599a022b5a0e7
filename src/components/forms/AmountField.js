import { useFormatters } from "../FormattersContext";
import TextField from "./TextField";

/** Shows `symbol`, by default the stored currency, on the side where the device's locale has it. */
export default function AmountField({ symbol, suffix, ...props }) {
  const { currency, isSymbolFirst } = useFormatters();
  const symbolText = symbol ?? currency;
  const affixes = isSymbolFirst
    ? { prefix: symbolText, suffix }
    : { suffix: [symbolText, suffix].filter(Boolean).join(" ") };
  return <TextField inputMode="decimal" {...affixes} {...props} />;
}
