@font-face {
  font-family: 'Pretendard-Regular';
  src: url('../../../src/assets/fonts/Pretendard-Regular.otf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Pretendard-SemiBold';
  src: url('../../../src/assets/fonts/Pretendard-SemiBold.otf');
  font-weight: 100 900;
}

@font-face {
  font-family: 'Pretendard-Bold';
  src: url('../../../src/assets/fonts/Pretendard-Bold.otf');
  font-weight: 100 900;
}
