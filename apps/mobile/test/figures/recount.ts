// Every per-athlete figure, counted from single attempts with none of the product's own code.

const DAY = 86_400_000;
const STATES = ["not_started", "learning", "consistent", "mastered"];

const distinct = (items) => [...new Set(items)];
const count = (taps) => ({ attempts: taps.length, landings: taps.filter((tap) => tap.landed).length });
const share = (taps) => count(taps).landings / taps.length;
const points = (a, b) => Math.round(1e8 * (share(a) - share(b))) / 1e6 + 0;
const age = (day, on) => (Date.parse(on) - Date.parse(day)) / DAY;
const lastDays = (rows, length, on) => rows.filter(({ day }) => age(day, on) >= 0 && age(day, on) < length);
const ordered = (rows, textOf) => rows.toSorted((a, b) => (textOf(a) < textOf(b) ? -1 : 1));

function mondayOf(day) {
  const date = new Date(day);
  while (date.getUTCDay() !== 1) date.setUTCDate(date.getUTCDate() - 1);
  return date.toISOString().slice(0, 10);
}

function sessionsOf(taps, orderOf) {
  return distinct(ordered(taps, (tap) => orderOf(tap) + tap.sessionId).map((tap) => tap.sessionId)).map((id) =>
    taps.filter((tap) => tap.sessionId === id),
  );
}

const summary = (taps) => ({ sessionId: taps[0].sessionId, day: taps[0].day, ...count(taps) });

function riseOf(taps, today) {
  const season = lastDays(taps, 90, today);
  const [cut] = distinct(season.map((tap) => tap.day).sort())
    .map((last) => [season.filter(({ day }) => day <= last), season.filter(({ day }) => day > last)])
    .sort(([a, b], [c, d]) => Math.abs(a.length - b.length) - Math.abs(c.length - d.length));
  if (!cut || cut.some((half) => half.length < 10) || lastDays(taps, 30, today).length === 0) return [];
  const [before, after] = cut;
  const error = Math.sqrt(share(season) * (1 - share(season)) * (1 / before.length + 1 / after.length));
  if (share(after) - share(before) <= error) return [];
  return { skillId: taps[0].skillId, before: count(before), after: count(after), difference: points(after, before) };
}

function skillFigures(skill, taps, changes) {
  const sessions = sessionsOf(taps, (tap) => tap.startsAt);
  const state = changes.at(-1)?.to ?? "not_started";
  const window = count(taps.slice(-skill.masteryWindow));
  const earned = [
    true,
    taps.length > 0,
    count(taps.slice(-10)).landings >= 5,
    window.landings >= skill.masteryLandings,
  ];
  return {
    state,
    window,
    suggestion: earned.lastIndexOf(true) > STATES.indexOf(state) ? STATES[earned.lastIndexOf(true)] : null,
    firstLandedOn: taps.flatMap((tap) => (tap.landed ? tap.day : [])).sort()[0] ?? null,
    states: changes.map((change) => change.to),
    sessions: sessions.map(summary),
    panels: sessions.map((own, index) => ({
      rolling: count(lastDays(taps, 90, own[0].day)),
      difference: points(own, lastDays(taps, 90, own[0].day)),
      before: index === 0 ? null : count(lastDays(sessions.slice(0, index).flat(), 90, own[0].day)),
    })),
  };
}

export function recount(ledger, athleteId) {
  const dayOf = (instant) => new Date(instant).toLocaleDateString("sv", { timeZone: ledger.timezone });
  const today = dayOf(ledger.now);
  const taps = ledger.taps
    .filter((tap) => tap.athleteId === athleteId && !tap.deleted)
    .map((tap) => ({ ...tap, day: dayOf(tap.startsAt) }))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const changes = ledger.changes.flatMap((change) =>
    change.athleteId === athleteId ? { ...change, day: dayOf(change.at) } : [],
  );
  const at = (rows, skill) => rows.filter((row) => row.skillId === skill.id);
  const skills = ledger.skills.map((skill) => skillFigures(skill, at(taps, skill), at(changes, skill)));
  const taught = skills.filter((_, index) => !ledger.skills[index].archived);
  const mastered = taught.filter(({ state }) => state === "mastered").length;
  const season = lastDays(taps, 90, today);
  const landings = ledger.skills.map(({ id }, index) => ({ skillId: id, day: skills[index].firstLandedOn }));
  return {
    skills,
    sessions: sessionsOf(taps, (tap) => tap.day).map(summary),
    weeks: Object.fromEntries(
      season.map(({ day }) => [mondayOf(day), count(season.filter((tap) => mondayOf(tap.day) === mondayOf(day)))]),
    ),
    achievements: { skills: mastered, levels: Number(mastered === taught.length) },
    improving: new Set(ledger.skills.flatMap((skill) => riseOf(at(taps, skill), today))),
    firstLandings: new Set(lastDays(landings, 30, today)),
    moved: new Set(lastDays(changes, 30, today).map((change) => change.skillId)),
  };
}
