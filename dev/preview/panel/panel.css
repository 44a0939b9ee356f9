@import '../fonts.css';

:root {
  --background: #10141c;
  --surface: #1a202c;
  --control: #273041;
  --text: #f2f5fa;
  --text-muted: #a3aec0;
  --primary: #5cb2ff;
  --on-primary: #06203b;
  --error: #ff7880;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    13px/1.5 Poppins-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}

iframe {
  border: 10px solid black;
  border-radius: 52px;
  box-shadow: 0 0 0 2px var(--control);
  background: black;
}

aside {
  flex: 1 1 360px;
  max-width: 800px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 20px;
  margin-bottom: 16px;
}

h1,
h2,
b {
  margin: 0;
  font-family: Poppins-SemiBold, sans-serif;
  font-weight: normal;
}

h1 {
  flex: 1;
  font-size: 20px;
  white-space: nowrap;
}

h2 {
  font-size: 15px;
}

p {
  margin: 0;
}

.sections {
  columns: 360px;
  column-gap: 12px;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 18px;
  background: var(--surface);
  break-inside: avoid;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.row > span {
  flex: 1;
}

.row > span,
.hint {
  color: var(--text-muted);
}

.hint b,
.message code {
  color: var(--text);
  user-select: all;
}

.message code {
  font-size: 18px;
  letter-spacing: 2px;
}

[role='alert'] {
  color: var(--error);
}

.choice {
  display: flex;
  flex-wrap: wrap;
  border-radius: 16px;
  background: var(--control);
}

button,
select,
.button,
input[name] {
  padding: 6px 12px;
  border: 0;
  border-radius: 999px;
  background: var(--control);
  color: inherit;
  font: inherit;
  white-space: nowrap;
}

button:hover,
.button:hover {
  filter: brightness(1.2);
  cursor: pointer;
}

button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.button:focus-within {
  outline: 2px solid var(--primary);
}

input[type='file'] {
  position: absolute;
  width: 0;
  opacity: 0;
}

input[type='range'] {
  width: 55%;
  accent-color: var(--primary);
}

input[name] {
  width: 110px;
}
