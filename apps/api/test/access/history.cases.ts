import { OWN_FAMILY } from "./callers";

export default {
  getAthleteHistory: { allowed: OWN_FAMILY, input: ({ athlete }) => ({ params: { id: athlete.id }, query: {} }) },
  getSkillHistory: {
    allowed: OWN_FAMILY,
    input: ({ athlete, skill }) => ({ params: { id: athlete.id, skillId: skill.id }, query: {} }),
  },
};
