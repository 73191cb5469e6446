import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useState } from "react";
import { Button } from "./Button";
import { DialogBackground, DialogStackProvider } from "./DialogStack";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

export interface Question {
  title: string;
  detail: string;
  /** The words on the button that says yes. */
  action: string;
  /** The words on the button that says no. */
  cancel?: string;
  /** Set where saying yes destroys nothing. */
  harmless?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(async () => false);

/** Hosts every sheet, so that their content can ask questions too. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [open, setOpen] = useState<Question & { resolve(yes: boolean): void }>();
  const confirm: Confirm = useCallback((question) => new Promise((resolve) => setOpen({ ...question, resolve })), []);
  const answer = (yes: boolean): void => {
    open?.resolve(yes);
    setOpen(undefined);
  };
  return (
    <ConfirmContext value={confirm}>
      <DialogStackProvider>
        <BottomSheetModalProvider>
          <DialogBackground>{children}</DialogBackground>
          {open && (
            <Sheet title={open.title} onClose={() => answer(false)}>
              <Text variant="lead" tone="secondary" className="pb-2">
                {open.detail}
              </Text>
              <Button label={open.action} variant={open.harmless ? "solid" : "danger"} onPress={() => answer(true)} />
              <Button label={open.cancel ?? "Cancel"} variant="ghost" onPress={() => answer(false)} />
            </Sheet>
          )}
        </BottomSheetModalProvider>
      </DialogStackProvider>
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
