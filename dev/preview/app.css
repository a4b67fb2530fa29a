@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  -webkit-font-smoothing: antialiased;
}

/* A phone draws neither scroll bar gutters nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;

  /* Phones this narrow have a plain status bar and no home indicator. */
  @media (max-width: 340px) {
    padding-top: 20px !important;
    padding-bottom: 0 !important;
  }
}
