import {
  type BeforeAndAfter,
  type Counts,
  formatCounts,
  formatPoints,
  formatRate,
  isClearRise,
  landingRate,
  MASTERY_LABELS,
} from "@rollaway/progress";
import { html } from "hono/html";
import type { SkillSummary } from "../../services/report.service";
import type { Markup } from "./sections";

function renderRate(counts: Counts): Markup {
  return html`<b>${formatRate(counts)}</b> <small>${formatCounts(counts)}</small>`;
}

/** Plots `before` as a hollow circle and `after` as a filled one, on an axis from 0% to 100%. */
function renderRatePlot({ before, after }: BeforeAndAfter): Markup {
  const [from, to] = [before, after].map((counts) => `${landingRate(counts)?.toFixed(1)}%`);
  return html`<svg aria-hidden="true" class="plot">
    <line class="track" x2="100%" y1="6" y2="6" /><line x1="${from}" x2="${to}" y1="6" y2="6" />
    <circle class="before" cx="${from}" cy="6" r="3.5" /><circle cx="${to}" cy="6" r="4.5" />
  </svg>`;
}

function renderTrendCells(trend: BeforeAndAfter | null): Markup {
  if (!trend) return html`<td colspan="4" class="no-trend"><small>Not enough to compare yet</small></td>`;
  const tone = isClearRise(trend) ? "positive" : "neutral";
  return html`<td class="rate">${renderRate(trend.before)}</td>
    <td class="plot-cell ${tone}">${renderRatePlot(trend)}</td>
    <td class="rate">${renderRate(trend.after)}</td>
    <td class="rate ${tone}"><b>${formatPoints(trend.difference)}</b></td>`;
}

function renderSkillRow(skill: SkillSummary, showsDiscipline: boolean): Markup {
  const { name, level, state, trend } = skill;
  return html`<tr>
    <th scope="row">${name} <small>${showsDiscipline && `${level.discipline} · `}${level.name}</small></th>
    <td class="state"><span class="pill ${state}">${MASTERY_LABELS[state]}</span></td>
    <td class="rate overall">${renderRate(skill)}</td>
    ${renderTrendCells(trend)}
  </tr>`;
}

export function renderSkillTable(skills: SkillSummary[]): Markup {
  if (skills.length === 0) return html`<p class="empty">No attempts were logged in these dates.</p>`;
  const showsDiscipline = new Set(skills.map((skill) => skill.level.discipline)).size > 1;
  return html`<section>
    <h2>Skill by skill</h2>
    <table>
      <thead class="label">
        <tr><th>Skill</th><th>State</th><th>Landed</th><th colspan="2">Before</th><th>After</th><th>Change</th></tr>
      </thead>
      <tbody>${skills.map((skill) => renderSkillRow(skill, showsDiscipline))}</tbody>
    </table>
    <p class="legend">
      Before ○ and after ● are the earlier and later halves of a skill’s attempts in these dates. Green marks a clear rise.
    </p>
  </section>`;
}
