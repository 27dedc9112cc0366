@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';
@import '@fontsource/roboto/800.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* InputBox draws the focus ring. */
input,
textarea {
  outline: none;
}

/* A multiline input grows with its text, as it does on the phone. */
textarea {
  field-sizing: content;
}
