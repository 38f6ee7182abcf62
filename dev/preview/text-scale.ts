import { Dimensions } from 'react-native';

/** Simulates the phone's text size setting, which a browser does not have. */
export function applyTextScale(textScale: number): void {
  // dev/tailwind.config.js multiplies every font size by this variable.
  document.documentElement.style.setProperty('--text-scale', String(textScale));

  // react-native-web reports a font scale of 1, in a new object after each resize.
  function setFontScale(): void {
    Dimensions.get('window').fontScale = textScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
