export const ROLES = ["admin", "coach", "parent", "athlete"] as const;
export type Role = (typeof ROLES)[number];

export const ADMINS = ["admin"] as const;
export const STAFF = ["admin", "coach"] as const;

export const ROLE_LABELS: Record<Role, string> = {
  admin: "Admin",
  coach: "Coach",
  parent: "Parent",
  athlete: "Athlete",
};

export function isStaff(role: Role): boolean {
  return role === "admin" || role === "coach";
}
