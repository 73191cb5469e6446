import type { CompetitionResult } from "@rollaway/contracts";
import { formatDay, formatPlacing, isPodium } from "@rollaway/progress";
import { html } from "hono/html";
import type { AthleteReport, Milestone, Visit } from "../../services/report.service";

/** `html` escapes every value put into it, so names and notes stay text. */
export type Markup = ReturnType<typeof html>;

/** A titled list, or nothing where it would be empty. */
function listSection(title: string, look: string, items: Markup[], end?: Markup): Markup | null {
  if (items.length === 0) return null;
  return html`<section><h2>${title}</h2><ul class="${look}">${items}</ul>${end}</section>`;
}

export function levelMeters(levels: AthleteReport["levels"]): Markup | null {
  const items = levels
    .filter(({ total }) => total > 0)
    .map(
      ({ discipline, name, mastered, total, isComplete }) => html`<li>
        <p><b>${name}</b> <small>${discipline}</small></p>
        <div class="meter"><i style="width: ${Math.round((100 * mastered) / total)}%"></i></div>
        <small>${mastered} of ${total} mastered${isComplete && html` · <b class="good">Complete</b>`}</small>
      </li>`,
    );
  return listSection("Levels", "levels", items);
}

export function milestones(title: string, reached: Milestone[]): Markup | null {
  const items = reached.map(({ name, day }) => html`<li><b>${name}</b> <small>${formatDay(day)}</small></li>`);
  return listSection(title, "lines", items);
}

export function attendance(visits: Visit[]): Markup | null {
  const items = visits.map(({ day, absent }) => {
    const date = html`<b>${formatDay(day, "d")}</b> ${formatDay(day, "MMM")}`;
    return absent ? html`<li class="missed"><s>${date}</s></li>` : html`<li>${date}</li>`;
  });
  const key = visits.some((visit) => visit.absent) ? "Crossed-out sessions were missed." : "No session missed.";
  return listSection("Attendance", "days", items, html`<p class="key">${key}</p>`);
}

export function competitionResults(results: CompetitionResult[]): Markup | null {
  const items = results.map((result) => {
    const facts = [formatDay(result.date), result.location, result.score !== null && `Score ${result.score}`];
    return html`<li>
      <div>
        <b>${result.name}</b>
        <p><small>${facts.filter(Boolean).join(" · ")}</small></p>
        <p class="typed">${result.notes}</p>
      </div>
      <span class="pill ${isPodium(result) && "podium"}">${formatPlacing(result)}</span>
    </li>`;
  });
  return listSection("Competitions", "lines", items);
}

export function coachNotes(visits: Visit[]): Markup | null {
  const items = visits
    .filter((visit) => visit.coachNote)
    .map(
      ({ coachNote, coach, day }) =>
        html`<li><p class="typed">${coachNote}</p><small>${coach} · ${formatDay(day)}</small></li>`,
    );
  return listSection("From the coaches", "notes", items);
}
