// Each `*.cases.ts` file here says, for every call of its area:
//   allowed   the callers who succeed; all others must get 401, 403 or 404
//   conflicts the callers who get 409 instead
//   input     a valid request about Ava Stone's family, made afresh: (world, { server, caller }) => input
//   options   further send options, such as bytes: (world) => options
//   spoils    true where a success leaves the world unfit for other calls
export const STAFF = ["admin", "coach"];
export const OWN_FAMILY = [...STAFF, "parent", "athlete"];
export const ACADEMY = [...OWN_FAMILY, "otherFamily"];
/** For calls that name nothing, so that another academy's admin acts on their own academy. */
export const ANY_ADMIN = ["admin", "otherAcademy"];
export const ANY_MEMBER = [...ACADEMY, "otherAcademy"];
export const ANY_ACCOUNT = [...ANY_MEMBER, "removed"];
export const ANYONE = [...ANY_ACCOUNT, "signedOut"];

export const uniqueName = () => crypto.randomUUID().slice(0, 8);
