@font-face {
  font-family: 'Poppins-Medium';
  src: url('/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: 'Poppins-SemiBold';
  src: url('/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: 'Nunito-Regular';
  src: url('/fonts/Nunito-Regular.ttf');
}

@font-face {
  font-family: 'Nunito-Bold';
  src: url('/fonts/Nunito-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* Otherwise a row swipe also navigates the browser's history. */
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* A phone draws no focus ring around a text field. The app styles the focused field itself. */
input:not([type='checkbox']):focus,
textarea:focus {
  outline: none;
}

/* A phone grows a multiline field with its text. */
textarea {
  field-sizing: content;
}

/* A phone's scroll indicators take no width. */
div {
  scrollbar-width: none;
}

.date-picker {
  display: flex;
  justify-content: center;
  gap: 8px;
  padding: 12px 0;
}

.date-picker select {
  height: 48px;
  padding: 0 8px;
  border: 1px solid light-dark(#e3e3ed, #35383f);
  border-radius: 12px;
  background: light-dark(#f5f6fa, #13263a);
  color: light-dark(#2e2929, #ebebf0);
  font: 14px 'Poppins-Medium';
}
