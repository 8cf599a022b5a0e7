import { View } from "react-native";

import useAnnouncement from "../hooks/useAnnouncement";
import Notice from "../Notice";
import Text from "../Text";

/** Announces the sheet. With an `icon` the title is centred. */
export default function SheetTitle({ icon, tone, title, message }) {
  useAnnouncement(title);
  if (icon) return <Notice icon={icon} tone={tone} title={title} message={message} />;
  return (
    <View>
      <Text role="heading" variant="metric">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      )}
    </View>
  );
}
