import type { CompetitionResult } from "@rollaway/contracts";
import { formatDay, formatPlacing, isPodium } from "@rollaway/progress";
import { html } from "hono/html";
import type { AthleteReport, AttendanceRecord, Milestone } from "../../services/report.service";

/** The `html` tag escapes every interpolated string, so user input renders as text. */
export type Markup = ReturnType<typeof html>;

/** Returns null when `items` is empty. */
function renderListSection(heading: string | Markup, listClass: string, items: Markup[]): Markup | null {
  if (items.length === 0) return null;
  return html`<section><h2>${heading}</h2><ul class="${listClass}">${items}</ul></section>`;
}

export function renderLevels(levels: AthleteReport["levels"]): Markup | null {
  const items = levels
    .filter(({ total }) => total > 0)
    .map(
      ({ discipline, name, mastered, total, isComplete }) => html`<li>
        <p><b>${name}</b> <small>${discipline}</small></p>
        <div class="meter"><i style="width: ${Math.round((100 * mastered) / total)}%"></i></div>
        <small>${mastered} of ${total} mastered${isComplete && html` · <b class="positive">Complete</b>`}</small>
      </li>`,
    );
  return renderListSection("Levels", "levels", items);
}

export function renderMilestones(heading: string, milestones: Milestone[]): Markup | null {
  const items = milestones.map(({ name, day }) => html`<li><b>${name}</b> <small>${formatDay(day)}</small></li>`);
  return renderListSection(heading, "rows", items);
}

export function renderAttendance(attendance: AttendanceRecord[]): Markup | null {
  const items = attendance.map(({ day, absent }) => {
    const date = html`<b>${formatDay(day, "d")}</b> ${formatDay(day, "MMM")}`;
    return absent ? html`<li class="absent"><s>${date}</s></li>` : html`<li>${date}</li>`;
  });
  const legend = attendance.some((record) => record.absent) ? "Crossed-out sessions were missed" : "No session missed";
  return renderListSection(html`Attendance <small>${legend}</small>`, "days", items);
}

export function renderCompetitions(results: CompetitionResult[]): Markup | null {
  const items = results.map((result) => {
    const details = [formatDay(result.date), result.location, result.score !== null && `Score ${result.score}`];
    return html`<li>
      <div>
        <b>${result.name}</b>
        <p><small>${details.filter(Boolean).join(" · ")}</small></p>
        <p class="multiline">${result.notes}</p>
      </div>
      <span class="pill ${isPodium(result) && "podium"}">${formatPlacing(result)}</span>
    </li>`;
  });
  return renderListSection("Competitions", "rows columns", items);
}

export function renderCoachNotes(attendance: AttendanceRecord[]): Markup | null {
  const items = attendance
    .filter((record) => record.coachNote)
    .map(
      ({ coachNote, coach, day }) =>
        html`<li><p class="multiline">${coachNote}</p><small>${coach} · ${formatDay(day)}</small></li>`,
    );
  return renderListSection("From the coaches", "rows notes", items);
}
