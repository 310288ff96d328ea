@import './panel/panel.css';

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html {
  color-scheme: light dark;
  overflow: hidden;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  overflow: hidden;
}

#app * {
  scrollbar-width: none;
}

:focus-visible {
  outline: 2px solid #e4760f;
  outline-offset: -2px;
}

/* A covered screen is display:none; FlashList would measure its rows as 0 high and mount them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* An inactive tab is only stacked behind the active one; a phone detaches it. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

#panel {
  display: none;
}

@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    background: light-dark(#ececef, #0e0e10);
  }

  /* The body is the phone. Its transform keeps modals, which are fixed, inside it. */
  body {
    width: 390px;
    height: min(844px, 100% - 48px);
    transform: translateX(-220px);
    border-radius: 20px;
    box-shadow: 0 0 0 8px #38383a, 0 24px 60px rgb(0 0 0 / 30%);
  }

  #app {
    border-radius: inherit;
  }

  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 calc(100% + 48px);
    width: 392px;
    overflow-y: auto;
  }
}
