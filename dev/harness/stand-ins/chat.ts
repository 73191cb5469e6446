import { EventEmitter, once } from "node:events";
import type { ClientFrame, ServerFrame } from "@rollaway/contracts";
import type { CoreServices } from "../../../apps/mobile/services";
import { type ChatService, type ChatServices, NO_PUSH } from "../../../apps/mobile/services/chat/chatServices";

/** Chat with no server: a test plays the server's side. Until it is opened, nothing connects. */
interface ChatStandIn extends ChatService {
  sent: ClientFrame[];
  setOpen(isOpen: boolean): void;
  receive(frame: ServerFrame): void;
}

function createChatStandIn(): ChatStandIn {
  const events = new EventEmitter();
  const sent: ClientFrame[] = [];
  let isOpen = false;
  return {
    sent,
    setOpen(value) {
      isOpen = value;
      events.emit(value ? "open" : "close");
    },
    receive: (frame) => events.emit("frame", frame),
    async connect({ signal, onFrame }) {
      if (!isOpen) await once(events, "open", { signal });
      events.on("frame", onFrame);
      const hangUp = (): void => void events.off("frame", onFrame);
      return { send: (frame) => sent.push(frame), closed: once(events, "close", { signal }).then(hangUp, hangUp) };
    },
  };
}

export function createChatStandIns(_core: CoreServices): ChatServices {
  return { chat: createChatStandIn(), push: NO_PUSH };
}
