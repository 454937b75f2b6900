@font-face {
  font-family: Bitter-ExtraBold;
  src: url('../assets/fonts/Bitter-ExtraBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: light-dark(#e9dce8, #0e0612);
}

/* A phone-shaped column on wider screens. */
#root {
  display: flex;
  height: 100%;
  max-width: 480px;
  margin: auto;
  overflow: clip;
}
