@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
  font-display: swap;
}

html {
  display: grid;
  place-items: center;
  height: 100%;
  overflow: hidden;
  background: #e8e7f2;
}

/* Containment keeps sheets, which are fixed to the body, inside the column. */
body {
  width: 100%;
  height: 100%;
  margin: 0;
  contain: strict;
  background: #f7f6fb;
}

#root {
  display: flex;
  height: 100%;
}

/* On a desktop, a column the size of a phone. */
@media (min-width: 560px) {
  body {
    width: 410px;
  }
}

@media (min-width: 560px) and (min-height: 640px) {
  body {
    height: min(880px, 100vh - 32px);
    border-radius: 28px;
  }
}
