import type { ImportKind } from "@rollaway/contracts";

export type TransferRoutes = {
  Import: { kind?: ImportKind } | undefined;
  Export: undefined;
  StarterCurricula: undefined;
};
