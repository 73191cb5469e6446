import { useMe } from "./useMe";
import { useMembers } from "./useMembers";

/** True if the current member is the academy's only active admin. */
export function useIsOnlyAdmin(): boolean {
  const activeAdmins = useMembers().filter(({ role, status }) => role === "admin" && status === "active");
  return useMe().isAdmin && activeAdmins.length === 1;
}
