import type { Canvas } from 'canvaskit-wasm'

import { createPaint, type PaintStyle } from '../drawing/paint'
import {
  createEllipsePath,
  createRectPath,
  drawClipped,
  drawPath,
  drawTransformed,
  type Transform,
} from '../drawing/paths'

type Layer = [pathData: string, style: PaintStyle]

const FRAME_WIDTH = 260
const FRAME_PATH = createRectPath({ x: 0, y: 0, width: FRAME_WIDTH, height: 330 }, 14)
const SKIN_SHADOW = '#A9694A'
const HAIR = '#33221B'

const BASE_LAYERS: Layer[] = [
  // Backdrop
  [FRAME_PATH, { color: { colors: ['#F7F9FC', '#D9E0EA'], center: [130, 130], radius: 240 } }],
  // Hair behind the head
  [
    'M130 30C72 30 50 76 52 130C53 170 42 204 58 230C80 246 180 246 202 230C218 204 207 170 208 130C210 76 188 30 130 30Z',
    { color: '#261813' },
  ],
  // Neck and its shadow
  [
    'M103 190V240C100 254 88 260 76 264L130 330L184 264C172 260 160 254 157 240V190Z',
    { color: { colors: [SKIN_SHADOW, '#CF946F', '#D9A07B'], start: [0, 215], end: [0, 285] } },
  ],
  // Shirt, jacket and lapels
  ['M88 262C100 298 160 298 172 262L180 330H80Z', { color: '#F6F3EE' }],
  [
    'M6 330C10 284 46 272 94 252L108 330ZM254 330C250 284 214 272 166 252L152 330Z',
    { color: '#2C4468' },
  ],
  [
    'M95 250L70 268L78 292L70 300L92 330H110ZM165 250L190 268L182 292L190 300L168 330H150Z',
    { color: '#385583' },
  ],
  // Face
  [
    'M130 58C88 58 71 90 72 134C73 186 102 224 130 224C158 224 187 186 188 134C189 90 172 58 130 58Z',
    { color: { colors: ['#EBBB98', '#E3AE89', '#C98C68'], center: [126, 138], radius: 96 } },
  ],
  // Nose
  [
    'M137 138C138 152 142 160 141 167',
    { color: SKIN_SHADOW, strokeWidth: 4, opacity: 0.4, blurSigma: 2 },
  ],
  [
    'M119 168C122 172 125 170 130 173C135 170 138 172 141 168',
    { color: SKIN_SHADOW, strokeWidth: 2.4 },
  ],
  // Lips
  [
    'M110 190C118 187 125 183 130 186C135 183 142 187 150 190C142 204 118 204 110 190Z',
    { color: '#BC6C62' },
  ],
  ['M109 189C120 194 140 194 151 189', { color: '#83403B', strokeWidth: 1.6 }],
]

/** The cheek, eye and eyebrow on the left. They are mirrored for the right. */
const MIRRORED_LAYERS: Layer[] = [
  [createEllipsePath(96, 166, 14, 10), { color: '#DB7F6E', opacity: 0.3, blurSigma: 7 }],
  [createEllipsePath(104, 131, 16, 8), { color: SKIN_SHADOW, opacity: 0.35, blurSigma: 4 }],
  ['M91 137C97 128 111 128 117 138C110 143 98 143 91 137Z', { color: '#FBF6F2' }],
  [createEllipsePath(104.5, 135.6, 5.8), { color: '#5B3A24' }],
  [createEllipsePath(104.5, 135.6, 2.7), { color: '#140C08' }],
  [createEllipsePath(104.5, 133.2, 1.2), { color: '#FFFFFF' }],
  ['M90 137C97 128 111 128 117 137', { color: HAIR, strokeWidth: 2.2 }],
  ['M86 122C94 112 108 113 119 118L118 122C106 119 96 118 86 122Z', { color: HAIR }],
]

const FRONT_HAIR_LAYERS: Layer[] = [
  [
    'M130 32C76 32 56 76 58 128C58 160 62 186 78 206C72 176 72 150 76 122C104 114 136 96 152 74C162 98 178 112 184 128C188 152 188 178 182 206C198 186 202 160 202 128C204 76 184 32 130 32Z',
    { color: { colors: ['#54382A', HAIR, '#261813'], center: [120, 56], radius: 130 } },
  ],
  [
    'M146 52C128 76 100 94 74 104M136 46C110 56 86 70 72 90M160 56C172 74 186 90 192 116',
    { color: '#7A553F', strokeWidth: 2, opacity: 0.5, blurSigma: 0.8 },
  ],
]

function drawLayers(canvas: Canvas, layers: Layer[]): void {
  for (const [pathData, style] of layers) drawPath(canvas, pathData, style)
}

/** Draws the holder's portrait, which is 260x330 px at scale 1. */
export function drawPortrait(canvas: Canvas, transform: Transform, opacity = 1): void {
  const layerPaint = createPaint({ color: '#000000', opacity })
  drawTransformed(canvas, transform, () => {
    drawClipped(canvas, FRAME_PATH, () => {
      canvas.saveLayer(layerPaint)
      drawLayers(canvas, [...BASE_LAYERS, ...MIRRORED_LAYERS, ...FRONT_HAIR_LAYERS])
      canvas.translate(FRAME_WIDTH, 0)
      canvas.scale(-1, 1)
      drawLayers(canvas, MIRRORED_LAYERS)
      canvas.restore()
    })
  })
  layerPaint.delete()
}
