/* react-native-web asks for Apple's system font and then Segoe UI, so Inter serves everywhere but on Apple's systems. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

@font-face {
  font-family: Menlo;
  font-weight: 100 800;
  src: url('@fontsource-variable/jetbrains-mono/files/jetbrains-mono-latin-wght-normal.woff2');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#app {
  display: flex;
  position: relative;
  font-family: -apple-system, 'Segoe UI', sans-serif;
  letter-spacing: -0.011em;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}

/* A phone shows no ligatures in code, no resting scroll bars and no focus ring on a field. */
#app * {
  font-variant-ligatures: none;
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A native multiline field grows with its text. */
textarea {
  field-sizing: content;
}
