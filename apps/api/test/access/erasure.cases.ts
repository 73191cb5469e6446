import { ANY_ACCOUNT, ANY_ADMIN, ANYONE } from "./callers";

const buildPasswordInput = ({ coach: { password } }) => ({ body: { password } });

export default {
  deleteAccount: {
    allowed: ANY_ACCOUNT.filter((caller) => !ANY_ADMIN.includes(caller)),
    conflicts: ANY_ADMIN,
    spoils: true,
    input: buildPasswordInput,
  },
  getAccountDeletion: { allowed: ANYONE, input: ({ parent }) => ({ params: { id: parent.accountId } }) },
  eraseMember: {
    allowed: ["admin"],
    input: async ({ admin }) => ({
      params: (await admin.call("createMember", { body: { role: "athlete", displayName: "Eli Stone" } })).item,
    }),
  },
  deleteAcademy: { allowed: ANY_ADMIN, spoils: true, input: buildPasswordInput },
};
