import type { Canvas } from 'canvaskit-wasm'

import { getCornerRadius, getSideSizePx } from '@/domain/document-format'
import type { Size } from '@/domain/geometry'
import type { RgbaImage } from '@/services/card-scanner'

import { createRectPath, drawClipped } from '../drawing/paths'
import { renderPixels } from '../drawing/render-pixels'
import { type SpecimenName, SPECIMENS } from '../specimen-catalog'
import { drawDriverLicense } from './driver-license'
import { drawEmployeeBadge } from './employee-badge'
import { drawIdCardBack, drawIdCardFront } from './id-card'
import { drawMembershipCardBack, drawMembershipCardFront } from './membership-card'
import { drawPassportPage, drawPassportSpread } from './passport'

const DRAW_FUNCTIONS: Record<SpecimenName, (canvas: Canvas, size: Size) => void> = {
  'id-card-front': drawIdCardFront,
  'id-card-back': drawIdCardBack,
  'passport-page': drawPassportPage,
  'passport-spread': drawPassportSpread,
  'driver-license': drawDriverLicense,
  'membership-card': drawMembershipCardFront,
  'membership-card-back': drawMembershipCardBack,
  'employee-badge': drawEmployeeBadge,
}

/** Renders a side as the app stores it: at 300 dpi, and white outside the rounded corners. */
export function renderSpecimen(name: SpecimenName): Promise<RgbaImage> {
  const size = getSideSizePx(SPECIMENS[name].layout)
  const outline = createRectPath({ x: 0, y: 0, ...size }, getCornerRadius(size))
  return renderPixels(size, canvas => {
    drawClipped(canvas, outline, () => DRAW_FUNCTIONS[name](canvas, size))
  })
}
