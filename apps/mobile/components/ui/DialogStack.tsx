import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useId,
  useState,
} from "react";
import { View } from "react-native";

// A native View ignores `aria-modal`, and Android has no equivalent, so what a dialog covers is hidden explicitly.

/** The ids of the mounted dialogs, topmost last. */
const DialogIdsContext = createContext<string[]>([]);
const SetDialogIdsContext = createContext<Dispatch<SetStateAction<string[]>>>(() => {});

export function DialogStackProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialogIds, setDialogIds] = useState<string[]>([]);
  return (
    <SetDialogIdsContext value={setDialogIds}>
      <DialogIdsContext value={dialogIds}>{children}</DialogIdsContext>
    </SetDialogIdsContext>
  );
}

/** Hides `children` from screen readers while any dialog is on the stack. */
export function DialogBackground({ children }: { children: ReactNode }): ReactElement {
  const hasDialog = useContext(DialogIdsContext).length > 0;
  // Without `collapsable={false}`, toggling `aria-hidden` would move the native screens to another parent view.
  return (
    <View collapsable={false} aria-hidden={hasDialog} className="flex-1">
      {children}
    </View>
  );
}

/** Keeps the calling dialog on the stack while it is mounted. */
export function useDialogStackEntry(): { isTopmost: boolean } {
  const id = useId();
  const setDialogIds = useContext(SetDialogIdsContext);
  useEffect(() => {
    setDialogIds((ids) => [...ids, id]);
    return () => setDialogIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setDialogIds]);
  return { isTopmost: useContext(DialogIdsContext).at(-1) === id };
}
