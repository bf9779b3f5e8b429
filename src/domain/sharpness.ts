/** Below this result of `CardScanner.measureSharpness`, the small print of a card is unreadable. */
export const MIN_READABLE_SHARPNESS = 0.33

/** Auto-capture waits until `FrameAnalysis.sharpness` reaches this value. */
export const MIN_CAPTURE_SHARPNESS = 0.36
