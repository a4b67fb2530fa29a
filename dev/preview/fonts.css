@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.otf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.otf');
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../../src/assets/fonts/Inter-ExtraBold.otf');
}
