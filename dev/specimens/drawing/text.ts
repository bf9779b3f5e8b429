import { readFileSync } from 'node:fs'

import type { Canvas, Typeface } from 'canvaskit-wasm'

import type { Point } from '@/domain/geometry'

import { createPaint, type PaintStyle } from './paint'

const FONT_PATHS = {
  regular: require.resolve('@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf'),
  bold: require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
  italic:
    require.resolve('@expo-google-fonts/noto-sans/900Black_Italic/NotoSans_900Black_Italic.ttf'),
  mono: require.resolve('@expo-google-fonts/noto-sans-mono/500Medium/NotoSansMono_500Medium.ttf'),
}
const ALIGNMENT_OFFSET_RATIOS = { left: 0, center: 0.5, right: 1 }

type FontName = keyof typeof FONT_PATHS

/** `x` is the alignment anchor and `y` the baseline. */
interface TextStyle extends PaintStyle, Point {
  size: number
  font?: FontName
  letterSpacing?: number
  align?: keyof typeof ALIGNMENT_OFFSET_RATIOS
}

const typefaces: Partial<Record<FontName, Typeface | null>> = {}

function loadTypeface(fontName: FontName): Typeface | null {
  const bytes = new Uint8Array(readFileSync(FONT_PATHS[fontName]))
  return CanvasKit.Typeface.MakeTypefaceFromData(bytes.buffer)
}

export function drawText(canvas: Canvas, text: string, style: TextStyle): void {
  const { x, y, size, font: fontName = 'regular', letterSpacing = 0, align = 'left' } = style
  typefaces[fontName] ??= loadTypeface(fontName)
  const font = new CanvasKit.Font(typefaces[fontName], size)
  font.setSubpixel(true)
  font.setLinearMetrics(true)
  font.setHinting(CanvasKit.FontHinting.None)

  const glyphIds = font.getGlyphIDs(text)
  const positions: number[] = []
  let advance = 0
  for (const glyphWidth of font.getGlyphWidths(glyphIds)) {
    positions.push(advance, 0)
    advance += glyphWidth + letterSpacing
  }

  const left = x - (advance - letterSpacing) * ALIGNMENT_OFFSET_RATIOS[align]
  const paint = createPaint(style)
  canvas.drawGlyphs(glyphIds, positions, left, y, font, paint)
  paint.delete()
  font.delete()
}
