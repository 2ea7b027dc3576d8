/** Controls that are too small for a thumb, and text that runs off the side. Links inside a sentence are exempt. */
export function layoutFaults() {
  const scrollsSideways = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  const controls = [...document.querySelectorAll('button, input, textarea, [role][tabindex="0"]:not(span)')];
  const small = controls.filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return width > 0 && Math.min(width, height) < 43.5;
  });
  const overflowing = [...document.querySelectorAll('[dir="auto"]')].filter((text) => {
    const { left, right, width } = text.getBoundingClientRect();
    return width > 0 && (left < -1 || right > innerWidth + 1) && !scrollsSideways(text.parentElement);
  });
  return [
    ...small.map(({ outerHTML }) => `small: ${outerHTML.slice(0, 160)}`),
    ...overflowing.map(({ textContent }) => `off the side: ${textContent}`),
  ];
}
