import { inviteToken, newEmail, signUp } from "../../../../dev/harness/person";
import { ANY_ACCOUNT, ANY_ADMIN, ANY_MEMBER, ANYONE } from "./callers";

async function invited({ admin }) {
  const body = { role: "coach", displayName: "Ivy Invited", email: newEmail() };
  return (await admin.call("createMember", { body })).item;
}

const openInvite = async (world, { server }) => ({
  body: { token: await inviteToken(server, (await invited(world)).email), password: "a long password" },
});

export default {
  health: { allowed: ANYONE },
  deepHealth: { allowed: ANYONE },
  listTimezones: { allowed: ANYONE },
  signup: {
    allowed: ANYONE,
    input: () => ({ body: { email: newEmail(), password: "a long password", displayName: "New" } }),
  },
  login: { allowed: ANYONE, input: ({ coach: { email, password } }) => ({ body: { email, password } }) },
  refresh: { allowed: ANYONE, input: ({ coach }) => ({ body: { refreshToken: coach.tokens.refreshToken } }) },
  previewInvite: { allowed: ANYONE, input: openInvite },
  acceptInvite: { allowed: ANYONE, input: openInvite },
  forgotPassword: { allowed: ANYONE, input: () => ({ body: { email: newEmail() } }) },
  resetPassword: {
    allowed: ANYONE,
    async input(_world, { server }) {
      const { email, call } = await signUp(server.url, "Forgetful");
      await call("forgotPassword", { body: { email } });
      return {
        body: { email, code: /\d{8}/.exec((await server.inbox.take(email)).text)[0], password: "a long password" },
      };
    },
  },
  getAccount: { allowed: ANY_ACCOUNT },
  logout: { allowed: ANY_ACCOUNT, spoils: true },
  changePassword: {
    allowed: ANY_ACCOUNT,
    input: ({ coach: { password } }) => ({ body: { currentPassword: password, password } }),
  },

  createAcademy: {
    allowed: ["removed"],
    conflicts: ANY_MEMBER,
    spoils: true,
    input: () => ({ body: { name: "Mine", timezone: "UTC" } }),
  },
  getAcademy: { allowed: ANY_MEMBER },
  updateAcademy: {
    allowed: ANY_ADMIN,
    input: () => ({ body: { name: "Renamed", terms: [{ name: "Spring", from: "2027-01-04", to: "2027-03-26" }] } }),
  },

  listMembers: { allowed: ANY_MEMBER },
  createMember: {
    allowed: ["admin"],
    input: ({ athlete }) => ({
      body: { role: "parent", displayName: "Second", email: newEmail(), athleteIds: [athlete.id] },
    }),
  },
  updateMember: {
    allowed: ["admin", "coach", "athlete"],
    input: ({ athlete }) => ({ params: { id: athlete.id }, body: { stance: "goofy", birthYear: 2015 } }),
  },
  removeMember: { allowed: ["admin"], input: async (world) => ({ params: await invited(world) }) },
  sendInvite: { allowed: ["admin"], input: async (world) => ({ params: await invited(world), body: {} }) },
  revokeInvite: { allowed: ["admin"], input: async (world) => ({ params: await invited(world) }) },
  sendWaitingInvites: { allowed: ANY_ADMIN },
};
