@font-face {
  font-family: Figtree-Medium;
  src: url('../src/assets/fonts/Figtree-Medium.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('../src/assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
  font-family: Figtree-Bold;
  src: url('../src/assets/fonts/Figtree-Bold.ttf');
}

@font-face {
  font-family: Figtree-ExtraBold;
  src: url('../src/assets/fonts/Figtree-ExtraBold.ttf');
}

/* These colours show before React renders; they repeat `background` and `primary` of src/theme. */
html {
  color-scheme: light dark;
  background: light-dark(#f6f9f6, #0b110d);
  caret-color: light-dark(#047857, #34d399);
  -webkit-font-smoothing: antialiased;
}

:focus-visible:not(input, textarea) {
  outline: 2px solid light-dark(#047857, #34d399);
  outline-offset: -2px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Korean breaks lines between words. */
html:lang(ko) {
  word-break: keep-all;
}

/* Japanese breaks lines between phrases. */
html:lang(ja) {
  word-break: auto-phrase;
}

h1,
h2 {
  text-wrap-style: balance;
}
