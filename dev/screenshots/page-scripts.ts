// These functions are serialised and run inside the page, so they refer to nothing outside themselves.

/** Emulates the system text size, honouring each text's `maxFontSizeMultiplier`, which only its React element has. */
export function scalePageText(scale: number): void {
  interface Fiber {
    memoizedProps: { maxFontSizeMultiplier?: number } | null;
    return: Fiber | null;
  }
  const rules: string[] = [];
  document.getElementById('text-scale')?.remove();
  document
    .querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')
    .forEach((element, index) => {
      let fiber = (Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] ??
        null) as Fiber | null;
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
        fiber = fiber.return;
      }
      const multiplier = Math.min(scale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? scale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      rules.push(
        `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${multiplier}) !important; line-height: calc(${lineHeight} * ${multiplier}) !important }`,
      );
    });
  if (scale !== 1) {
    document.head.append(
      Object.assign(document.createElement('style'), {
        id: 'text-scale',
        textContent: rules.join('\n'),
      }),
    );
  }
}

/** Lists visible controls without a role or label, and text that a user must never see. */
export function listPageDefects(): string[] {
  const unlabelled = [
    ...document.querySelectorAll<HTMLElement>('button, input, textarea, [tabindex="0"]'),
  ]
    .filter(
      element =>
        element.checkVisibility() &&
        !element.closest('[aria-hidden="true"], [data-testid="otp-input"]'),
    )
    .filter(element => !element.ariaLabel || !(element.role ?? element.matches('input, textarea')))
    .map(element => `control without a role or label: ${element.outerHTML.slice(0, 120)}`);
  const rawText =
    document.body.innerText.match(
      /\{\{\w+\}\}|\b(undefined|NaN|null)\b|\[object |^[a-z]\w+(\.[a-z]\w+)+$/gm,
    ) ?? [];
  return [
    ...unlabelled,
    ...rawText.filter(text => !text.endsWith('.csv')).map(text => `raw text: ${text}`),
  ];
}
