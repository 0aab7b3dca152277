@import '@fontsource-variable/inter';

body {
  margin: 0;
  font:
    13px/1.4 'Inter Variable',
    sans-serif;
  color: #111827;
  background: #d6d7dc;
}

#workbench {
  display: flex;
  height: 100vh;
}

main {
  position: relative;
  flex: 1;
  overflow: clip;
}

iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border: 0;
  background: #1c1c1e;
  box-shadow:
    0 0 0 9px #1c1c1e,
    0 0 0 10px #55565b,
    0 24px 60px rgb(0 0 0 / 30%);
}

aside {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 250px;
  padding: 20px;
  overflow-y: auto;
  background: #f9fafb;
}

h1 {
  margin: 0;
  font-size: 17px;
}

fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

fieldset.choice {
  grid-template-columns: 1fr 1fr;
}

legend {
  padding: 0 0 6px;
  font-weight: 600;
}

p {
  margin: 0;
  color: #5b626e;
}

code {
  color: #111827;
  user-select: all;
}

label {
  display: flex;
  align-items: center;
  gap: 6px;
  accent-color: #0f172a;
}

button {
  padding: 7px 4px;
  border: 1px solid #e5e7eb;
  border-radius: 8px;
  font: inherit;
  color: inherit;
  background: white;
  cursor: pointer;
}

button[aria-pressed='true'] {
  color: white;
  background: #0f172a;
}
