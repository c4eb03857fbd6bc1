@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #000;
}

#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: clip;
}

#phone * {
  scrollbar-width: none;
}

/* react-native-web ignores thumbColor while a switch is on, and adds a second control. */
#phone div:has(+ input[role='switch']) {
  background: #fff !important;
}

#phone input[role='switch'] {
  display: none;
}

#panel {
  display: none;
}

/* A narrow window is the phone; a wide one has room for a frame and the panel. */
@media (min-width: 780px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border: 6px solid #333;
    border-radius: 28px;
  }

  #panel {
    display: block;
    width: 320px;
    height: min(844px, 100dvh - 32px);
    overflow-y: auto;
    color: #fff;
    color-scheme: dark;
    font:
      14px/1.4 Inter-Regular,
      sans-serif;

    h2 {
      margin: 24px 0 8px;
      font: 15px Inter-SemiBold;
    }

    p,
    small {
      color: #aaa;
    }

    small {
      display: block;
    }

    a {
      color: #6aa5ff;
    }

    button,
    article {
      display: block;
      box-sizing: border-box;
      width: 100%;
      margin-bottom: 8px;
      padding: 10px 12px;
      border: 0;
      border-radius: 8px;
      background: #222;
      font: inherit;
      text-align: left;
    }

    button:hover {
      background: #333;
      cursor: pointer;
    }
  }
}
