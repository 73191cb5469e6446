import { type Academy, dayRangeSchema, invalidInput, type PeriodQuery } from "@rollaway/contracts";
import { completePeriod, type Day, dayOf, type Term } from "@rollaway/progress";
import type { Scope } from "../lib/context";
import { getAcademy } from "./academy.service";

export interface AcademyPeriod {
  academy: Academy;
  today: Day;
  period: Term;
}

export async function resolvePeriod(scope: Scope, query: PeriodQuery): Promise<AcademyPeriod> {
  const academy = await getAcademy(scope);
  const today = dayOf(scope.clock(), academy.timezone);
  const period = completePeriod(query, today, academy.terms);
  const { error } = dayRangeSchema.safeParse(period);
  if (error) throw invalidInput(error);
  return { academy, today, period };
}
