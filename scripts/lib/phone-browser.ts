/** The phone that the browser tests and the benchmarks have Chromium act as. */
export const PHONE_BROWSER = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
} as const;
