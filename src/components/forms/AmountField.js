import { useFormatters } from "../FormattersContext";
import TextField from "./TextField";

export default function AmountField(props) {
  const { currency } = useFormatters();
  return <TextField inputMode="decimal" prefix={currency} {...props} />;
}
