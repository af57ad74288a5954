:root {
  color-scheme: light dark;
}

body {
  background: light-dark(#e4dfd2, #070b0a);
}

/* A wide window shows the app at a phone's width. */
#root {
  position: relative;
  max-width: 440px;
  margin: 0 auto;
  overflow: hidden;
}

#root * {
  scrollbar-width: none;
}
