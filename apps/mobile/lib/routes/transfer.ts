export type TransferRoutes = {
  Import: { kind?: "roster" | "curriculum" | "states" | "results" } | undefined;
  Export: undefined;
  StarterCurricula: undefined;
};
