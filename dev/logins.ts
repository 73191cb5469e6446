export const DEMO_PASSWORD = "drop-in-demo";

export interface DemoLogin {
  name: string;
  email: string;
  about: string;
  /** Only the dev API takes this in place of a real access token. */
  token: string;
}

export const DEMO_LOGINS = {
  admin: {
    name: "Mara Quinn",
    email: "owner@demo.rollaway.test",
    about: "Owner and head coach",
    token: "demo-token-owner",
  },
  coach: { name: "Theo Okafor", email: "coach@demo.rollaway.test", about: "Coach", token: "demo-token-coach" },
  parent: {
    name: "Priya Nair",
    email: "parent@demo.rollaway.test",
    about: "Parent of two",
    token: "demo-token-parent",
  },
  athlete: { name: "Asha Nair", email: "athlete@demo.rollaway.test", about: "Athlete", token: "demo-token-athlete" },
} satisfies Record<string, DemoLogin>;
