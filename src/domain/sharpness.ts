// A sharp scan measures about 0.75. With a Gaussian blur of 0.17 mm it measures 0.33, with 0.25 mm
// 0.23, and with 0.34 mm 0.18.

/** Below this result of `CardScanner.measureSharpness`, the small print of a card is unreadable. */
export const MIN_READABLE_SHARPNESS = 0.25

/** Auto-capture waits for this `FrameAnalysis.sharpness`, which avoids the blur warning. */
export const MIN_CAPTURE_SHARPNESS = 0.27
