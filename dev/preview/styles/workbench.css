:root {
  color-scheme: light dark;
  --page: light-dark(#e9eef5, #070a11);
  --card: light-dark(#ffffff, #151b28);
  --fill: light-dark(#eef1f6, #222a3a);
  --border: light-dark(#dde3ec, #252d3e);
  --text: light-dark(#0b1220, #f5f7ff);
  --muted: light-dark(#5b6475, #a9b1c2);
  --primary: light-dark(#006bc2, #4db8ff);
  --primary-tint: light-dark(#e5f3ff, #10304b);
  --danger: light-dark(#b91c1c, #ff8a8a);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    14px/20px 'Pretendard-Regular',
    sans-serif;
}

h1,
h2,
p {
  margin: 0;
}

.workbench {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 20px 24px;
}

.phone {
  position: sticky;
  top: 20px;
  flex: none;
  padding: 10px;
  border-radius: 56px;
  background: #10141c;
  box-shadow:
    0 0 0 2px #39414f,
    0 24px 60px rgb(11 18 32 / 28%);
}

.phone iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 60px, 844px);
  border: 0;
  clip-path: inset(0 round 46px);
  background: var(--card);
}

.panel {
  flex: 0 1 720px;
}

.panel header {
  margin: 12px 0 20px;
}

.panel h1 {
  font: 24px/32px 'Pretendard-Bold';
}

.panel header p,
.hint {
  color: var(--muted);
}

.control-groups {
  columns: 310px;
  column-gap: 14px;
}

.control-group {
  display: flex;
  flex-wrap: wrap;
  gap: 10px 8px;
  margin-bottom: 14px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
  break-inside: avoid;
}

.control-group > :not(button) {
  flex: 1 0 100%;
}

.control-group h2 {
  font: 15px/20px 'Pretendard-SemiBold';
}

.control-row {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 12px;
}

button,
select,
input:not([type='checkbox']) {
  box-sizing: border-box;
  min-height: 34px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  font: inherit;
}

::placeholder {
  color: var(--muted);
}

button {
  background: var(--primary-tint);
  color: var(--primary);
  font-family: 'Pretendard-SemiBold';
  white-space: nowrap;
  cursor: pointer;
}

button:disabled {
  opacity: 0.5;
  cursor: progress;
}

input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}

a {
  color: var(--primary);
}

output {
  order: 1;
  color: var(--muted);
  overflow-wrap: anywhere;
}

output.error {
  color: var(--danger);
}

.email-code {
  font: 22px/28px 'Pretendard-Bold';
  letter-spacing: 3px;
  user-select: all;
}
