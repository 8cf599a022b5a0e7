import { DayStartForm } from "../features/settings";

export default function DayStartScreen() {
  return <DayStartForm />;
}
