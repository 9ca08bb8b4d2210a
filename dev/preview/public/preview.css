@font-face {
  font-family: RedditSans-Regular;
  src: url(/fonts/RedditSans-Regular.ttf);
}

@font-face {
  font-family: RedditSans-Medium;
  src: url(/fonts/RedditSans-Medium.ttf);
}

@font-face {
  font-family: RedditSans-Bold;
  src: url(/fonts/RedditSans-Bold.ttf);
}

@font-face {
  font-family: RedditSans-Black;
  src: url(/fonts/RedditSans-Black.ttf);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  overflow: hidden;
  background: #d9dcd7;
}

#app {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: hidden;
}

/* Phones draw scroll bars over the content, and no focus ring inside a text field. */
#app * {
  scrollbar-width: none;
}

#app input,
#app textarea {
  outline: none;
}

#dev-controls {
  display: none;
  width: 280px;
  max-height: 100dvh;
  overflow-y: auto;
  font: 14px RedditSans-Regular;
  color: #14201b;
}

#dev-controls h1 {
  font: 18px RedditSans-Bold;
}

#dev-controls h2 {
  margin: 16px 0 6px;
  font: 14px RedditSans-Bold;
}

#dev-controls button {
  margin: 0 6px 6px 0;
  padding: 6px 12px;
  border-radius: 16px;
  background: #fff;
}

@media (min-width: 740px) {
  #app {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 36px;
    box-shadow: 0 12px 40px #0003;
  }

  #dev-controls {
    display: block;
  }
}
