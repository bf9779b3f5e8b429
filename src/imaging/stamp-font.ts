import {
  PaintStyle,
  Skia,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia'

import type { FontFiles } from '@/services/font-files'

import { createSkiaData, runAndDispose } from './skia-image'

const FONT_FAMILY = 'Stamp'
/** Wider than any stamp text, so that no paragraph wraps. */
const UNBOUNDED_WIDTH_PX = 100_000

export interface TextLineStyle {
  color: string
  fontSize: number
  letterSpacing?: number
  /** When set, only the outline of each glyph is drawn. */
  outlineWidth?: number
}

let cachedFontProvider: SkTypefaceFontProvider | undefined

function createFontProvider(fontBytes: Uint8Array): SkTypefaceFontProvider {
  const typeface = runAndDispose(createSkiaData(fontBytes), data =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  )
  if (!typeface) throw new Error(`cannot create a typeface from ${fontBytes.byteLength} bytes`)
  const fontProvider = Skia.TypefaceFontProvider.Make()
  fontProvider.registerFont(typeface, FONT_FAMILY)
  return fontProvider
}

/** Loads the font once per launch. The result is shared, so the caller does not dispose it. */
export async function loadStampFont(fontFiles: FontFiles): Promise<SkTypefaceFontProvider> {
  cachedFontProvider ??= createFontProvider(await fontFiles.readBoldFont())
  return cachedFontProvider
}

/**
 * Lays out one line of `text`. On a phone, characters that the bundled font lacks come from the
 * system's fonts. The caller disposes the result.
 */
export function createTextLine(
  text: string,
  { color, fontSize, letterSpacing = 0, outlineWidth }: TextLineStyle,
  font: SkTypefaceFontProvider,
): SkParagraph {
  return runAndDispose(Skia.Paint(), paint => {
    paint.setColor(Skia.Color(color))
    if (outlineWidth !== undefined) {
      paint.setStyle(PaintStyle.Stroke)
      paint.setStrokeWidth(outlineWidth)
    }
    // The builder is left to the garbage collector: on a phone it has no `dispose` method.
    const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1 }, font)
      .pushStyle({ fontFamilies: [FONT_FAMILY], fontSize, letterSpacing }, paint)
      .addText(text)
      .build()
    paragraph.layout(UNBOUNDED_WIDTH_PX)
    return paragraph
  })
}
