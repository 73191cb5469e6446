import { ANY_ACCOUNT, ANY_ADMIN, ANYONE } from "./callers";

const withPassword = ({ coach: { password } }) => ({ body: { password } });

export default {
  deleteAccount: {
    allowed: ANY_ACCOUNT.filter((who) => !ANY_ADMIN.includes(who)),
    conflicts: ANY_ADMIN,
    spoils: true,
    input: withPassword,
  },
  getAccountDeletion: { allowed: ANYONE, input: ({ parent }) => ({ params: { id: parent.accountId } }) },
  eraseAthlete: {
    allowed: ["admin"],
    input: async ({ admin }) => ({
      params: (await admin.call("createMember", { body: { role: "athlete", displayName: "Eli Stone" } })).item,
    }),
  },
  deleteAcademy: { allowed: ANY_ADMIN, spoils: true, input: withPassword },
};
