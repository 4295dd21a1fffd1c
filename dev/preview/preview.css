@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

body {
  background: #dde3ea;
}
#root {
  display: flex;
  height: 100dvh;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
textarea {
  field-sizing: content;
}
