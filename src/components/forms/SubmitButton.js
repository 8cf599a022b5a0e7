import Button from "../Button";
import useBusyHandler from "../hooks/useBusyHandler";

/** A button that shows a spinner while `onPress` runs. */
export default function SubmitButton({ onPress, ...props }) {
  const { isBusy, handlePress } = useBusyHandler(onPress);
  return <Button isBusy={isBusy} onPress={handlePress} {...props} />;
}
