import { EventEmitter, once } from "node:events";
import type { ClientFrame, ServerFrame } from "@rollaway/contracts";
import type { CoreServices } from "../../../apps/mobile/services";
import {
  ALWAYS_FOREGROUND,
  type ChatService,
  type ChatServices,
  NO_PUSH,
} from "../../../apps/mobile/services/chat/chatServices";

/** An in-process chat whose server side is driven by the test. `connect` stays pending until `setOpen(true)`. */
export interface ChatStandIn extends ChatService {
  sent: ClientFrame[];
  setOpen(isOpen: boolean): void;
  isConnected(): boolean;
  emitFrame(frame: ServerFrame): void;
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
    isConnected: () => events.listenerCount("frame") > 0,
    emitFrame: (frame) => events.emit("frame", frame),
    async connect({ signal, onFrame }) {
      if (!isOpen) await once(events, "open", { signal });
      events.on("frame", onFrame);
      const unsubscribe = (): void => void events.off("frame", onFrame);
      return {
        send: (frame) => sent.push(frame),
        closed: once(events, "close", { signal }).then(unsubscribe, unsubscribe),
      };
    },
  };
}

export function createChatStandIns(_core: CoreServices): ChatServices {
  return { chat: createChatStandIn(), push: NO_PUSH, lifecycle: ALWAYS_FOREGROUND };
}
