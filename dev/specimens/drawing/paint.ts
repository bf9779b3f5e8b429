import type { Paint, Shader } from 'canvaskit-wasm'

type Coordinates = [x: number, y: number]

/** Colours are CSS strings. Gradient stops are evenly spaced. */
type Gradient =
  | { colors: string[]; start: Coordinates; end: Coordinates }
  | { colors: string[]; center: Coordinates; radius: number }

export interface PaintStyle {
  color: string | Gradient
  opacity?: number
  /** Strokes the outline when set, and fills the shape otherwise. */
  strokeWidth?: number
  blurSigma?: number
}

function createGradientShader(gradient: Gradient): Shader {
  // CanvasKit tests `colors` with instanceof, which fails for arrays from Jest's sandbox realm.
  const CanvasKitFloat32Array = CanvasKit.WHITE.constructor as Float32ArrayConstructor
  const colors = CanvasKitFloat32Array.from(
    gradient.colors.flatMap(color => [...CanvasKit.parseColorString(color)]),
  )
  const { Clamp } = CanvasKit.TileMode
  return 'center' in gradient
    ? CanvasKit.Shader.MakeRadialGradient(gradient.center, gradient.radius, colors, null, Clamp)
    : CanvasKit.Shader.MakeLinearGradient(gradient.start, gradient.end, colors, null, Clamp)
}

/** The caller deletes the returned paint. */
export function createPaint({ color, opacity = 1, strokeWidth, blurSigma }: PaintStyle): Paint {
  const paint = new CanvasKit.Paint()
  paint.setAntiAlias(true)
  if (typeof color === 'string') {
    paint.setColor(CanvasKit.parseColorString(color))
  } else {
    const shader = createGradientShader(color)
    paint.setShader(shader)
    shader.delete()
  }
  paint.setAlphaf(opacity)
  if (strokeWidth) {
    paint.setStyle(CanvasKit.PaintStyle.Stroke)
    paint.setStrokeWidth(strokeWidth)
    paint.setStrokeCap(CanvasKit.StrokeCap.Round)
    paint.setStrokeJoin(CanvasKit.StrokeJoin.Round)
  }
  if (blurSigma) {
    const blur = CanvasKit.MaskFilter.MakeBlur(CanvasKit.BlurStyle.Normal, blurSigma, true)
    paint.setMaskFilter(blur)
    blur.delete()
  }
  return paint
}
