import { Dimensions } from 'react-native';

/** A browser always reports a font scale of 1. Large-text screenshots store another under `fontScale`. */
export function emulateFontScale(): void {
  const fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  if (fontScale === 1) return;
  const applyFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
