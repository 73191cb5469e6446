import { ANY_ADMIN, ANYONE, uniqueName } from "./callers";

export default {
  importSheet: {
    allowed: ANY_ADMIN,
    input: () => ({ params: { kind: "roster" }, query: { commit: "true" } }),
    options: () => ({ bytes: Buffer.from(`Athlete\nRider ${uniqueName()}`) }),
  },
  getImportTemplate: { allowed: ANYONE, input: () => ({ params: { kind: "roster" } }) },
  listStarterCurricula: { allowed: ANY_ADMIN },
  addStarterCurriculum: { allowed: ANY_ADMIN, input: () => ({ params: { sport: "scooter" } }) },
};
