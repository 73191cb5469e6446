import type { Message } from "@rollaway/contracts";
import type { ReactElement } from "react";
import { View } from "react-native";
import { isQueued } from "../../store/chat/threads";
import type { Tone } from "../../theme/tones";
import { Icon } from "../ui/Icon";

const ICONS = { Queued: "time-outline", Sent: "checkmark", Read: "checkmark-done" } as const;

function getDeliveryStatus(message: Message): keyof typeof ICONS {
  if (isQueued(message)) return "Queued";
  return message.readAt ? "Read" : "Sent";
}

export function DeliveryStatus({ message, tone }: { message: Message; tone: Tone }): ReactElement {
  const status = getDeliveryStatus(message);
  return (
    <View accessible role="img" aria-label={status}>
      <Icon name={ICONS[status]} tone={tone} size={16} />
    </View>
  );
}
