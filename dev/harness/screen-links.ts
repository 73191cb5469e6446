import { otherParticipant, type Role } from "@rollaway/contracts";
import { canOpenRoute, ROUTE_NAMES, ROUTE_TABLE, type RouteName } from "../../apps/mobile/lib/routeTable";
import { rowsOf, type Tables } from "../../apps/mobile/store/tables";
import { openDevice } from "./device";
import type { Person } from "./person";

export interface ScreenLink {
  name: RouteName;
  path: string;
}

type PathParams = Record<string, string | undefined>;

const SCREENS_OF_OPEN_SESSION: RouteName[] = ["Logger", "Finish"];

/** Picks ids of rows that the member has synced, so that each screen shows real content. */
function pickPathParams(tables: Tables, memberId: string, screenName: RouteName): PathParams {
  const [video] = rowsOf(tables, "videos")
    .filter(({ status, tags }) => status === "ready" && tags[0]?.skillId)
    .toSorted((a, b) => a.recordedAt.localeCompare(b.recordedAt));
  const [thread] = rowsOf(tables, "threads");
  if (screenName === "Thread") {
    return { athleteId: thread?.athleteId, withId: thread && otherParticipant(thread, memberId) };
  }
  const sessions = rowsOf(tables, "sessions").toSorted((a, b) => a.startsAt.localeCompare(b.startsAt));
  const session = SCREENS_OF_OPEN_SESSION.includes(screenName)
    ? sessions.find(({ state }) => state === "planned")
    : sessions.findLast(({ state }) => state === "completed");
  return {
    athleteId: video?.tags[0]?.athleteId,
    memberId: video?.tags[0]?.athleteId,
    skillId: video?.tags[0]?.skillId ?? undefined,
    videoId: video?.id,
    sessionId: session?.id,
    competitionId: rowsOf(tables, "competitions")[0]?.id,
  };
}

function buildPath(screenName: RouteName, params: PathParams): string {
  const requiredPath = ROUTE_TABLE[screenName].path.replace(/\/:\w+\?/, "");
  return `/${requiredPath}`.replace(/:(\w+)/g, (_, paramName: string) => {
    const value = params[paramName];
    if (!value) throw new Error(`No synced row provides path parameter ${paramName} of screen ${screenName}`);
    return value;
  });
}

/** Lists a deep link to every stack screen that `role` may open. The academy needs a video, a thread and a competition. */
export async function listScreenLinks(apiUrl: string, person: Person, role: Role): Promise<ScreenLink[]> {
  const device = await openDevice(apiUrl);
  await device.signIn(person);
  await device.stop();
  return ROUTE_NAMES.filter((name) => name !== "Tabs" && canOpenRoute(role, name)).map((name) => ({
    name,
    path: buildPath(name, pickPathParams(device.tables(), person.id, name)),
  }));
}
