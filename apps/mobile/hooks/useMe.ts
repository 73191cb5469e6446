import { isStaff, type Role } from "@rollaway/contracts";
import { selectMembership } from "../store/selectors";
import { useAppSelector } from "./useStore";

export interface Me {
  id: string;
  role: Role;
  isStaff: boolean;
  isAdmin: boolean;
}

/** The member on screen. A screen that is sliding away after a sign-out gets one with no rights. */
export function useMe(): Me {
  const { id = "", role = "athlete" } = useAppSelector(selectMembership) ?? {};
  return { id, role, isStaff: isStaff(role), isAdmin: role === "admin" };
}
