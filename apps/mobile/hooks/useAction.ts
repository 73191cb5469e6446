import { useState } from "react";
import Toast from "react-native-toast-message";
import { describeFailure } from "../lib/failure";

export interface Action {
  busy: boolean;
  /** Runs the work, and says in a toast that it failed, or that it is `done`. */
  run(work: () => Promise<unknown>, done?: string): Promise<void>;
}

export function useAction(): Action {
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async run(work, done) {
      setBusy(true);
      try {
        await work();
        if (done) Toast.show({ type: "success", text1: done });
      } catch (error) {
        const { title, detail } = describeFailure(error);
        Toast.show({ type: "error", text1: title, text2: detail });
      }
      setBusy(false);
    },
  };
}
