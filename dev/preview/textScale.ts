/** Simulates the system text size, which react-native-web ignores along with the props that limit it. */
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const DEFAULT_FONT_SIZE = 14;
const TEXT_SELECTOR = '[dir], span, input, textarea';

/** The fields of React's internal node that lead from a DOM element to its component's props. */
interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps;
}

let systemScale = 1;

function findTextProps(element: HTMLElement): TextProps | undefined {
  const [, hostFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
  let fiber = (hostFiber as Fiber | undefined)?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.type === Text || fiber.type === TextInput) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return undefined;
}

/** device.css applies these variables. As on a phone, padding and fixed sizes do not scale. */
function scaleElement(element: HTMLElement): void {
  const props = findTextProps(element);
  if (!props || props.allowFontScaling === false) return;
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const isInheritingSize = element.tagName === 'SPAN' && !fontSize;
  if (isInheritingSize) return;

  const scale = Math.min(systemScale, props.maxFontSizeMultiplier || Infinity);
  const setFontScale = (fontScale: number) =>
    element.style.setProperty('--font-size', `${(fontSize ?? DEFAULT_FONT_SIZE) * fontScale}px`);
  element.dataset.scaledText = '';
  element.style.setProperty('--line-height', lineHeight ? `${lineHeight * scale}px` : 'normal');
  setFontScale(scale);
  if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    setFontScale((scale * (element.clientWidth - 1)) / element.scrollWidth);
  }
}

function scaleElements(): void {
  document.querySelectorAll<HTMLElement>(TEXT_SELECTOR).forEach(scaleElement);
}

const observer = new MutationObserver(scaleElements);

// This listener precedes the app's, so `useWindowDimensions` reports the simulated scale.
Dimensions.addEventListener('change', () => (Dimensions.get('window').fontScale = systemScale));

export function setTextScale(scale: number): void {
  if (scale === systemScale) return;
  systemScale = scale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
  scaleElements();
  if (scale === 1) observer.disconnect();
  else
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
}
