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
import type { PractisedSkill } from "../../services/report.service";
import type { Markup } from "./sections";

function rate(counts: Counts): Markup {
  return html`<b>${formatRate(counts)}</b> <small>${formatCounts(counts)}</small>`;
}

/** A hollow dot at the earlier rate and a solid one at the later, on a track from 0 to 100. */
function shift({ before, after }: BeforeAndAfter): Markup {
  const [from, to] = [before, after].map((counts) => `${landingRate(counts)?.toFixed(1)}%`);
  return html`<svg aria-hidden="true" class="shift">
    <line class="track" x2="100%" y1="6" y2="6" /><line x1="${from}" x2="${to}" y1="6" y2="6" />
    <circle class="before" cx="${from}" cy="6" r="3.5" /><circle cx="${to}" cy="6" r="4.5" />
  </svg>`;
}

function trendCells(trend: BeforeAndAfter | null): Markup {
  if (!trend) return html`<td colspan="4" class="too-few"><small>Too early to compare</small></td>`;
  const look = isClearRise(trend) ? "good" : "steady";
  return html`<td class="rate">${rate(trend.before)}</td>
    <td class="drawn ${look}">${shift(trend)}</td>
    <td class="rate">${rate(trend.after)}</td>
    <td class="rate ${look}"><b>${formatPoints(trend.difference)}</b></td>`;
}

function skillRow(skill: PractisedSkill, namesDiscipline: boolean): Markup {
  const { name, level, state, trend } = skill;
  return html`<tr>
    <th scope="row">${name} <small>${namesDiscipline && `${level.discipline} · `}${level.name}</small></th>
    <td class="state"><span class="pill ${state}">${MASTERY_LABELS[state]}</span></td>
    <td class="rate overall">${rate(skill)}</td>
    ${trendCells(trend)}
  </tr>`;
}

export function skillTable(skills: PractisedSkill[]): Markup {
  if (skills.length === 0) return html`<p class="nothing">No attempts were logged in these dates.</p>`;
  const namesDiscipline = new Set(skills.map((skill) => skill.level.discipline)).size > 1;
  return html`<section>
    <h2>Skill by skill</h2>
    <table>
      <thead class="label">
        <tr><th>Skill</th><th>State</th><th>Landed</th><th colspan="2">Before</th><th>After</th><th>Change</th></tr>
      </thead>
      <tbody>${skills.map((skill) => skillRow(skill, namesDiscipline))}</tbody>
    </table>
    <p class="key">
      Rates are landings out of attempts. Before ○ and after ● are the earlier and later halves of a skill’s attempts
      in these dates. Green marks a clear rise.
    </p>
  </section>`;
}
