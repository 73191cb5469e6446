import {
  compareSession,
  countsByPeriod,
  dayOf,
  daysEnding,
  outcomeWindow,
  pool,
  suggestState,
} from "@rollaway/progress";
import { achievementsOf, newsOf } from "../../store/figures";
import { athleteHistory, skillHistory } from "../../store/history";
import { statusOf, timezoneOf } from "../../store/queries";
import { readOrRecall } from "../../store/replies";
import { selectCache } from "../../store/selectors";

const summary = ({ sessionId, day, attempts, landings }) => ({ sessionId, day, attempts, landings });
const toSixPlaces = (figure) => ({ ...figure, difference: Math.round(figure.difference * 1e6) / 1e6 });

/** An athlete's figures as a device's screens work them out. */
export async function shownOn(device, athleteId, skills) {
  const tables = device.tables();
  const today = dayOf(device.services.clock.now(), timezoneOf(tables));
  const query = { before: selectCache(device.getState()).horizon };
  const older = async (name, params) => (await device.dispatch(readOrRecall(name, { params, query }))).item;

  async function skillFigures(skill) {
    const pair = { athleteId, skillId: skill.id };
    const { state, recent, firstLandedOn } = statusOf(tables, pair);
    const history = skillHistory(tables, pair, await older("getSkillHistory", { id: athleteId, skillId: skill.id }));
    return {
      state,
      window: pool([outcomeWindow(recent, skill.masteryWindow)]),
      suggestion: suggestState(state, recent, skill),
      firstLandedOn,
      states: history.changes.map((change) => change.to),
      sessions: history.sessions.map(summary),
      panels: history.sessions.map((session) => toSixPlaces(compareSession(history.sessions, session))),
    };
  }

  const { sessions } = athleteHistory(tables, athleteId, await older("getAthleteHistory", { id: athleteId }));
  const weeks = countsByPeriod(sessions, daysEnding(today, 90), "week").filter((week) => week.attempts > 0);
  const news = newsOf(tables, athleteId, today);
  return {
    skills: await Promise.all(skills.map(skillFigures)),
    sessions: sessions.map(summary),
    weeks: Object.fromEntries(weeks.map((week) => [week.from, pool([week])])),
    achievements: achievementsOf(tables, athleteId),
    improving: new Set(news.improving.map(toSixPlaces)),
    firstLandings: new Set(news.firstLandings),
    moved: new Set(news.moves.map((change) => change.skillId)),
  };
}

/** Those of the figures that the API serves by themselves. */
export async function servedTo(person, id, skills) {
  async function skillFigures(skill) {
    const { item } = await person.call("getSkillHistory", { params: { id, skillId: skill.id }, query: {} });
    return { states: item.changes.map((change) => change.to), sessions: item.sessions.map(summary) };
  }
  const { sessions } = (await person.call("getAthleteHistory", { params: { id }, query: {} })).item;
  return { sessions, skills: await Promise.all(skills.map(skillFigures)) };
}
