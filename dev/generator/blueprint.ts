interface Login {
  name: string;
  email: string;
}

/** What a generated academy is made from. Lists refer to each other by position. */
export interface Blueprint {
  name: string;
  timezone: string;
  seed: number;
  password: string;
  /** The first is the admin. */
  staff: Login[];
  disciplines: { name: string; levels: { name: string; skills: [name: string, description: string][] }[] }[];
  /** Each trains once a week, `daysAgo` days before the same weekday as today. */
  groups: { name: string; discipline: number; coach: number; daysAgo: number; time: string; location: string }[];
  athletes: { name: string; group: number; birthYear: number; email?: string }[];
  parents: (Login & { children: number[] })[];
  weeks: number;
  /** The mean for one athlete on one skill in one session. */
  attemptsPerSkill: number;
}
