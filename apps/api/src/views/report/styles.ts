/** The app's light theme, with the header in its dark theme. The app injects the `@font-face` rules for Outfit. */
export const STYLES = `
:root { --ink: #142016; --secondary: #4a5f4e; --accent: #1f7a2b; --soft: #e4efe6; --field: #f0f7ee; --track: #dee0de; }
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: #fff; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 12px/1.35 Outfit, system-ui, sans-serif; word-spacing: .1em; color: var(--ink); overflow-wrap: anywhere; }
article + article { break-before: page; }
ul { list-style: none; }
li, tr { break-inside: avoid; }
small, .legend, footer { font-size: .86em; font-weight: 400; color: var(--secondary); }
section, .empty { margin-top: 1.1em; }
h2 { font-size: 1.3em; margin-bottom: .35em; break-after: avoid; }
h2 small { margin-left: .5em; font-size: .66em; }
.label { font-size: .8em; font-weight: 700; letter-spacing: .06em; text-transform: uppercase; }
.legend { margin-top: .6em; break-before: avoid; }
.multiline { white-space: pre-wrap; }
.positive { color: var(--accent); }
.neutral { color: var(--secondary); }
.empty { padding: 2.5em; border-radius: 16px; background: var(--field); color: var(--secondary); text-align: center; }

header { display: flex; align-items: center; border-radius: 24px; overflow: hidden; background: #0c0a09; color: #e8f2ea; }
header div { flex: 1; padding: 1em 0 1em 2em; }
header .label, header svg { color: #9ef700; }
header svg { width: 22%; }
h1 { font-size: 2.8em; line-height: 1.1; margin: .08em 0; }

.summary { display: grid; grid-template-columns: repeat(4, 1fr); gap: 8px; margin-top: 8px; }
.summary div { display: flex; flex-direction: column-reverse; justify-content: flex-end; padding: .6em 1.1em .7em; border-radius: 16px; background: var(--field); }
dd { font-size: 2.1em; font-weight: 700; line-height: 1.2; color: var(--accent); }
dt { color: var(--secondary); }

.levels { display: grid; grid-template-columns: repeat(3, 1fr); gap: .7em 2em; }
.meter { height: 6px; margin: 4px 0 2px; border-radius: 3px; overflow: hidden; background: var(--track); }
.meter i { display: block; height: 100%; border-radius: 3px; background: var(--accent); }

table { width: 100%; border-collapse: collapse; }
thead { color: var(--secondary); white-space: nowrap; }
th, td { padding: .3em .9em .3em 0; text-align: left; }
tr > :last-child { padding-right: 0; text-align: right; }
tbody tr, .rows li { border-top: 1px solid var(--soft); }
tr > .no-trend { text-align: left; }
th small { display: inline-block; }
.rate { white-space: nowrap; }
.rate b { display: inline-block; min-width: 2.5em; }
.plot-cell { width: 15%; padding-right: 1.4em; }
.plot { display: block; width: 100%; height: 12px; overflow: visible; fill: currentColor; stroke: currentColor; stroke-width: 3; stroke-linecap: round; }
.plot .track { stroke: var(--soft); }
.plot circle { stroke-width: 1.5; }
.plot .before { fill: #fff; }

.pill { display: inline-block; padding: .15em .8em; border-radius: 1em; font-size: .86em; font-weight: 700; white-space: nowrap; background: var(--field); color: var(--secondary); }
.learning { background: #f1ebe0; color: #8a5a00; }
.consistent { background: #e6edf0; color: #2b6580; }
.mastered { background: var(--soft); color: var(--accent); }
.podium { background: var(--accent); color: #fff; }

.columns { display: grid; grid-template-columns: 1fr 1fr; column-gap: 2em; }
.columns > :only-child { grid-column: 1 / -1; }
.rows li { display: flex; justify-content: space-between; align-items: baseline; gap: 1em; padding: .25em 0; }
.rows li > small { flex: none; max-width: 40%; text-align: right; }
.days { display: flex; flex-wrap: wrap; gap: 5px; }
.days li { width: 3.6em; padding: .35em 0; border: 1px solid var(--soft); border-radius: 12px; background: var(--soft); color: var(--accent); font-size: .86em; line-height: 1.1; text-align: center; }
.days b { display: block; font-size: 1.35em; }
.days .absent { border: 1px dashed var(--secondary); background: none; color: var(--secondary); }
.notes { padding: .45em 1.3em; border-radius: 16px; background: var(--field); box-decoration-break: clone; }
.notes li { padding: .35em 0; border-color: var(--track); }
.notes li:first-child { border-top: 0; }
footer { display: flex; justify-content: space-between; gap: 1em; margin-top: 1em; break-before: avoid; }
footer b { flex: none; color: var(--accent); }

@media screen {
  body { font-size: 14px; }
  article { max-width: 860px; margin: auto; padding: 24px; }
}
@media screen and (max-width: 700px) {
  article { padding: 12px 12px 20px; }
  section, footer { padding: 0 8px; }
  header div { padding: 1.3em; }
  header svg { display: none; }
  header h1 + p { font-size: .9em; }
  h1 { font-size: 2em; }
  dd { font-size: 1.8em; }
  .summary { grid-template-columns: 1fr 1fr; }
  .levels { grid-template-columns: 1fr; }
  .columns, .notes li { display: block; }
  thead { position: absolute; clip-path: inset(50%); }
  tr { display: grid; grid-template-columns: 4.6em 1fr 4.6em 4.6em; align-items: center; padding: .4em 0; }
  tbody th { grid-area: 1 / 1 / 2 / 3; }
  tbody th small, .rate small { display: block; }
  .state { grid-area: 1 / 3 / 2 / 5; padding-right: 0; text-align: right; }
  .plot-cell { width: auto; }
  .overall:has(+ .rate) { display: none; }
  .no-trend { grid-column: span 3; }
}`;
