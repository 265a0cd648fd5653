:root {
  color-scheme: light dark;
  font:
    14px / 20px system-ui,
    sans-serif;
}
body {
  display: flex;
  gap: 48px;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  color: light-dark(#1a1d24, #eceef2);
  background: light-dark(#e9e6dd, #08090c);
}
iframe {
  width: 390px;
  height: min(844px, 100dvh - 48px);
  border: 8px solid light-dark(#1a1d24, #313643);
  border-radius: 28px;
}
aside {
  width: 260px;
}
h1 {
  margin: 0;
  font-size: 20px;
}
ol {
  min-height: 240px;
  padding: 0;
  list-style: none;
}
li {
  padding: 12px 16px;
  margin-bottom: 8px;
  background: light-dark(#fff, #1c1f27);
  border-radius: 12px;
}
strong {
  display: block;
  font:
    600 28px / 36px ui-monospace,
    monospace;
  user-select: all;
}

/* In a phone-sized window the app takes the room, and the newest code shows in a strip below it. */
@media (max-width: 760px) {
  body {
    flex-direction: column;
    gap: 0;
  }
  iframe {
    flex: 1;
    width: 100%;
    min-height: 0;
    border: 0;
    border-radius: 0;
  }
  aside {
    width: 100%;
  }
  h1,
  p,
  li:not(:first-child) {
    display: none;
  }
  ol {
    min-height: 0;
    margin: 0;
  }
  li:first-child {
    display: flex;
    justify-content: space-between;
    padding: 4px 16px;
    margin: 0;
    border-radius: 0;
  }
  strong {
    font-size: 14px;
    line-height: 20px;
  }
}
