:root {
  color-scheme: light dark;
  --page: light-dark(#dde3df, #0d110e);
  --surface: light-dark(#ffffff, #171b18);
  --field: light-dark(#ebefec, #242a26);
  --text: light-dark(#121a15, #f3f6f4);
  --muted: light-dark(#4c5950, #a3afa7);
  --primary: light-dark(#17703d, #62c97c);
  --on-primary: light-dark(#ffffff, #06210f);
}
body {
  display: flex;
  flex-wrap: wrap;
  gap: 0 32px;
  align-items: start;
  justify-content: center;
  margin: 0 16px;
  padding-top: max(0px, 50vh - 446px);
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 NotoSans-Regular,
    sans-serif;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  margin: 24px 8px;
  border: 0;
  border-radius: 44px;
  background: var(--surface);
  box-shadow:
    0 0 0 8px #2c332e,
    0 16px 48px #0005;
}
aside {
  display: flex;
  flex: 1 1 300px;
  flex-wrap: wrap;
  gap: 12px;
  max-width: 640px;
  max-height: calc(100vh - 48px);
  margin: 24px 0;
  overflow-y: auto;
}
header {
  display: flex;
  gap: 14px;
  align-items: center;
  width: 100%;
  margin-bottom: 6px;
}
h1,
h2,
b,
a,
button {
  font-family: NotoSans-SemiBold, sans-serif;
  font-weight: normal;
}
h1,
h2,
p,
ol {
  margin: 0;
}
h1 {
  font-size: 22px;
}
h2 {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font-size: 16px;
}
h2 > * {
  font-size: 14px;
}
* + h2 {
  margin-top: 8px;
}
p,
ol {
  color: var(--muted);
}
ol {
  padding-left: 20px;
}
b {
  color: var(--text);
}
a {
  color: var(--primary);
  text-decoration: none;
}
input {
  accent-color: var(--primary);
}
.column {
  display: grid;
  flex: 1 1 300px;
  gap: 12px;
  align-content: start;
}
.row {
  display: flex;
  gap: 8px;
}
section {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}
section,
ol,
#logins,
#codes {
  display: grid;
  gap: 8px;
  overflow-wrap: anywhere;
}
button {
  flex-grow: 1;
  padding: 11px 14px;
  border: 0;
  border-radius: 22px;
  background: var(--field);
  color: inherit;
  font-size: 14px;
  cursor: pointer;
}
button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
button:active,
button:disabled {
  opacity: 0.5;
}
#logins button {
  border-radius: 14px;
  font: inherit;
  text-align: left;
}
#codes b {
  font-size: 22px;
  letter-spacing: 2px;
  user-select: all;
}
#status > * {
  display: block;
  box-sizing: border-box;
  width: 100%;
  padding: 14px 16px;
  border-radius: 16px;
  background: var(--text);
  color: var(--surface);
  overflow-wrap: anywhere;
  text-align: left;
}
