:root {
  --page: #f6f8fb;
  --card: #fff;
  --fill: #eef1f6;
  --border: #e4e8ef;
  --grid: #d5dae6;
  --text: #0b1220;
  --muted: #5b6475;
  --primary: #006bc2;
  --secondary: #6130c9;
  --low: #4338ca;
  --low-tint: #ecebfd;
  --normal: #13753a;
  --normal-tint: #e6f7ec;
  --borderline: #a14a06;
  --borderline-tint: #fff3dc;
  --high: #b91c1c;
  --high-tint: #fdecec;
  print-color-adjust: exact;
  -webkit-print-color-adjust: exact;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --page: #0b0f18;
    --card: #151b28;
    --fill: #222a3a;
    --border: #252d3e;
    --grid: #323b50;
    --text: #f5f7ff;
    --muted: #a9b1c2;
    --primary: #4db8ff;
    --secondary: #c4b0ff;
    --low: #a5b4fc;
    --low-tint: #232650;
    --normal: #4ade80;
    --normal-tint: #12301f;
    --borderline: #fbbf24;
    --borderline-tint: #372a0e;
    --high: #ff8a8a;
    --high-tint: #3b1a1e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 54rem;
  margin: 0 auto;
  padding: 1rem 1rem 2rem;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Pretendard,
    -apple-system,
    'Apple SD Gothic Neo',
    'Noto Sans KR',
    'Noto Sans CJK KR',
    'Malgun Gothic',
    sans-serif;
  font-variant-numeric: tabular-nums;
  word-break: keep-all;
  overflow-wrap: anywhere;
}
ol,
ul {
  list-style: none;
}
h1 {
  margin: 1rem 0 0.5rem;
  font-size: 1.75rem;
  letter-spacing: -0.02em;
}
h2 {
  margin-bottom: 0.5rem;
  font-size: 1.125rem;
  break-after: avoid;
}
h3 {
  font-size: 1rem;
}
section {
  margin-top: 1.5rem;
}

.masthead,
.brand {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
}
.brand {
  font-size: 1.125rem;
  font-weight: 700;
}
.logo {
  width: 2rem;
  height: 2rem;
  border-radius: 30%;
  background: linear-gradient(135deg, #0099ff, #1bc5a0);
  fill: none;
  stroke: #fff;
  stroke-width: 2.2;
  stroke-linecap: round;
}
.masthead a {
  padding: 0.75rem 1rem;
  border: 1px solid var(--border);
  border-radius: 2rem;
  background: var(--card);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 0.125rem 0.75rem;
}
dt,
.dates {
  color: var(--muted);
  white-space: nowrap;
}
dd {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 0.5rem;
  font-weight: 600;
}
.dates {
  font-size: 0.875rem;
  font-weight: 400;
}

.card {
  border: 1px solid var(--border);
  border-radius: 1.25rem;
  background: var(--card);
}
.empty {
  padding: 1.5rem 1rem;
  color: var(--muted);
  text-align: center;
}
.note {
  margin: 0.5rem 0;
  break-after: avoid;
}
.note,
.unit,
.range,
.when,
.source,
.count,
small,
.legend {
  color: var(--muted);
  font-size: 0.8125rem;
}
.pill {
  display: inline-block;
  padding: 0.125rem 0.625rem;
  border-radius: 1rem;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.pill.low {
  background: var(--low-tint);
  color: var(--low);
}
.pill.normal {
  background: var(--normal-tint);
  color: var(--normal);
}
.pill.borderline {
  background: var(--borderline-tint);
  color: var(--borderline);
}
.pill.high {
  background: var(--high-tint);
  color: var(--high);
}

.values {
  width: 100%;
  border-spacing: 0;
  text-align: left;
}
.value {
  white-space: nowrap;
}
.value b {
  font-size: 1.375rem;
  letter-spacing: -0.01em;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 1rem;
  margin-bottom: 0.625rem;
  break-after: avoid;
}
.legend li {
  display: flex;
  align-items: center;
  gap: 0.375rem;
}
.legend li::before {
  content: '';
  box-sizing: border-box;
  width: 0.625rem;
  height: 0.625rem;
}
.device::before {
  border-radius: 50%;
  background: var(--primary);
}
.manual::before {
  border: 2px solid var(--primary);
  border-radius: 50%;
}
.area::before {
  border: 1px solid var(--normal);
  background: var(--normal-tint);
}
.legend .limit::before {
  width: 1rem;
  height: 0;
  border-top: 2px dashed var(--normal);
}
.trends {
  display: grid;
  gap: 0.75rem;
}
figure {
  padding: 1rem;
  break-inside: avoid;
}
figcaption {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 0.5rem;
}
figcaption small {
  width: 100%;
}
.chart {
  display: block;
  width: 100%;
  margin-top: 0.5rem;
  overflow: visible;
}
.chart text {
  fill: var(--muted);
  font-size: 12px;
}
.grid {
  stroke: var(--grid);
  stroke-dasharray: 2 3;
}
.tick {
  stroke: var(--muted);
}
.normal-area {
  fill: var(--normal-tint);
}
.normal-limit {
  stroke: var(--normal);
  stroke-dasharray: 5 3;
}
.series {
  fill: none;
  stroke: var(--primary);
  stroke-linecap: round;
  stroke-linejoin: round;
}
/* Systolic, the first of two series. */
.series:has(+ .series) {
  stroke: var(--secondary);
}
.line {
  stroke-width: 1.5;
}
.dots {
  stroke-width: 7;
}
.manual-dots {
  stroke: var(--card);
  stroke-width: 3.5;
}
.dense .dots {
  stroke-width: 4;
}
.dense .manual-dots {
  stroke-width: 1.8;
}

.history {
  padding: 0 1rem;
  font-size: 0.875rem;
}
.history > li {
  display: grid;
  gap: 0.25rem 1rem;
  padding: 0.75rem 0;
  break-inside: avoid;
}
.history > li + li {
  border-top: 1px solid var(--border);
}
.history .source {
  display: block;
}
.history ul {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  align-items: baseline;
  gap: 0.25rem 1rem;
}
.history .pill {
  padding: 0 0.4rem;
  font-size: 0.75rem;
}

/* Last on a screen; on paper it follows the tables, so that the first sheet carries it. */
@media screen {
  main {
    display: flex;
    flex-direction: column;
  }
  #disclaimer {
    order: 1;
  }
}
#disclaimer {
  padding: 1rem;
  border-radius: 1.25rem;
  background: var(--fill);
  break-inside: avoid;
}
#disclaimer h2 {
  margin: 0;
  font-size: 1rem;
}
#disclaimer p {
  margin-top: 0.375rem;
  color: var(--muted);
  font-size: 0.875rem;
}

.unavailable {
  display: block;
  max-width: 24rem;
  margin: 18vh auto 0;
  text-align: center;
}
.unavailable .logo {
  width: 3.5rem;
  height: 3.5rem;
}
.unavailable h1,
.unavailable h2 {
  margin: 0 0 0.375rem;
  font-size: 1.375rem;
}
.unavailable p {
  color: var(--muted);
}

/* A narrow screen stacks the cells of each row and labels them in place. */
@media screen and (max-width: 47.99rem) {
  .values,
  .values tbody {
    display: block;
  }
  .values {
    padding: 0 1rem;
  }
  .values thead {
    display: none;
  }
  .values tr {
    display: grid;
    grid-template-columns: auto minmax(5.5rem, 1fr);
    align-items: baseline;
    column-gap: 0.75rem;
    padding: 0.75rem 0;
  }
  .values tr + tr {
    border-top: 1px solid var(--border);
  }
  .values th {
    grid-area: 1 / 1;
  }
  .values .band {
    grid-area: 1 / 2;
    text-align: right;
  }
  .values .value {
    grid-area: 2 / 1;
  }
  .values .range {
    grid-area: 2 / 2;
    text-align: right;
  }
  .values .when,
  .values .source,
  .values .count {
    grid-column: 1 / -1;
  }
}

@media print, (min-width: 48rem) {
  .cell-label {
    display: none;
  }
  .values {
    padding: 0.25rem 0.5rem;
  }
  .values tr {
    break-inside: avoid;
  }
  .values th,
  .values td {
    padding: 0.375rem 0.5rem;
    white-space: nowrap;
  }
  .values td.source {
    white-space: normal;
  }
  .values thead th {
    color: var(--muted);
    font-size: 0.8125rem;
    font-weight: 400;
  }
  .values tbody th {
    width: 10rem;
    font-size: 0.9375rem;
  }
  .values tbody tr > * {
    border-top: 1px solid var(--border);
  }
  .values .value {
    width: 8.5rem;
  }
  .values .band {
    width: 6.5rem;
  }
  .value b {
    font-size: 1.0625rem;
  }
  .trends {
    grid-template-columns: 1fr 1fr;
  }
  .history > li {
    grid-template-columns: 13rem 1fr;
    padding: 0.5rem 0;
  }
}

@page {
  size: A4;
  margin: 14mm;
  @bottom-center {
    content: counter(page) ' / ' counter(pages);
    color: #5b6475;
    font: 8pt sans-serif;
  }
}
@media print {
  :root {
    font-size: 10pt;
  }
  body {
    max-width: none;
    padding: 0;
    background: none;
  }
  .masthead a {
    display: none;
  }
  .card,
  #disclaimer {
    border-radius: 0.5rem;
  }
  .history {
    box-decoration-break: clone;
  }
  figure {
    padding: 0.5rem 1rem;
  }
  /* Five rows of charts fit on one sheet. */
  .chart {
    height: 32mm;
    margin-top: 0.25rem;
  }
  .trends {
    gap: 0.5rem;
  }
}
