import { formatDay, formatDayRange, getLastElapsedDay, isClearRise } from "@rollaway/progress";
import { html, raw } from "hono/html";
import type { AthleteReport, TermReport } from "../../services/report.service";
import {
  type Markup,
  renderAttendance,
  renderCoachNotes,
  renderCompetitions,
  renderLevels,
  renderMilestones,
} from "./sections";
import { renderSkillTable } from "./skill-table";
import { STYLES } from "./styles";

// Set in a meta tag, because the app previews and prints the HTML without its response headers.
// `img-src` covers the favicon that a browser requests by itself.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src 'self' data:; img-src 'self'";

const RAMP_ART = html`<svg aria-hidden="true" viewBox="160 20 240 150" fill="none" stroke="currentColor" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
  <path d="M400 76h-30c0 42-32 70-80 70H190M214 126l66-16M224 124v22M270 113v33" />
  <path d="M400 88h-19c-5 41-42 69-91 69H230" opacity=".4" />
  <path d="M368 64c-4-22-28-42-70-30" stroke-dasharray="1 8" />
  <path d="M232 60q4 4 10 2l32-13q6-2 6-8" stroke-width="3" />
  <circle cx="248" cy="67" r="3.5" /><circle cx="273" cy="57" r="3.5" />
</svg>`;

function renderSummary({ mastered, firstLandings, skills, attendance }: AthleteReport): Markup {
  const attendedCount = attendance.filter((record) => !record.absent).length;
  const figures = {
    "Newly mastered": mastered.length,
    "Skills improving": skills.filter(({ trend }) => trend && isClearRise(trend)).length,
    "First landings": firstLandings.length,
    "Sessions attended": attendance.length > 0 ? `${attendedCount} of ${attendance.length}` : "—",
  };
  return html`<dl class="summary">
    ${Object.entries(figures).map(([label, value]) => html`<div><dt>${label}</dt><dd>${value}</dd></div>`)}
  </dl>`;
}

function renderAthlete({ academy, period, today }: TermReport, report: AthleteReport): Markup {
  const { displayName, groups } = report.athlete;
  return html`<article>
    <header>
      <div>
        <p class="label">${academy.name} · ${period.name ? "Term report" : "Progress report"}</p>
        <h1>${displayName}</h1>
        <p>${[period.name, formatDayRange(period), groups.join(", ")].filter(Boolean).join(" · ")}</p>
      </div>
      ${RAMP_ART}
    </header>
    ${renderSummary(report)}
    ${renderLevels(report.levels)}
    ${renderSkillTable(report.skills)}
    <div class="columns">
      ${renderMilestones("Newly mastered", report.mastered)}
      ${renderMilestones("Landed for the first time", report.firstLandings)}
    </div>
    ${renderAttendance(report.attendance)}
    ${renderCompetitions(report.results)}
    ${renderCoachNotes(report.attendance)}
    <footer>
      <span>${displayName} · States and levels as of ${formatDay(getLastElapsedDay(period, today))}</span>
      <b>Rollaway</b>
    </footer>
  </article>`;
}

export function renderReport(report: TermReport): Markup {
  const { subject, period, athletes } = report;
  return html`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${subject}, ${period.name || formatDayRange(period)}</title>
    <style>${raw(STYLES)}</style>
  </head>
  <body>${athletes.map((athlete) => renderAthlete(report, athlete))}</body>
</html>`;
}
