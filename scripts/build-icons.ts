import path from 'node:path'

import sharp from 'sharp'

import {
  APP_ICON_CORNER_RADIUS,
  APP_ICON_GRADIENT,
  APP_ICON_SHAPES,
  APP_ICON_VIEW_BOX_SIZE,
} from '@/theme/app-icon-shapes'

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets')
const ICON_SIZE_PX = 1024
const NOTIFICATION_ICON_SIZE_PX = 96
/** Android launchers show the central 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_SCALE = 72 / 108
/** Widens the card to 22 dp of a notification icon's 24 dp. */
const NOTIFICATION_ICON_SCALE = 1.4

const { card, fold, stamp, redaction } = APP_ICON_SHAPES

const FOREGROUND_MARKUP = Object.values(APP_ICON_SHAPES)
  .map(shape => `<path d="${shape.path}" fill="${shape.color}"/>`)
  .join('')

/** Android reads only the alpha channel of monochrome and notification icons. */
const SILHOUETTE_MARKUP = `
  <mask id="silhouette">
    <path d="${card.path}" fill="white"/>
    <path d="${fold.path}" fill="gray"/>
    <path d="${stamp.path} ${redaction.path}" fill="black"/>
  </mask>
  <rect width="100%" height="100%" fill="white" mask="url(#silhouette)"/>`

function createBackgroundMarkup(cornerRadius = 0): string {
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop offset="0" stop-color="${APP_ICON_GRADIENT.startColor}"/>
      <stop offset="1" stop-color="${APP_ICON_GRADIENT.endColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#background)"/>`
}

function scaleAroundCenter(markup: string, scale: number): string {
  const offset = (APP_ICON_VIEW_BOX_SIZE * (1 - scale)) / 2
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${markup}</g>`
}

function renderMarkup(markup: string, sizePx = ICON_SIZE_PX): sharp.Sharp {
  const viewBox = `0 0 ${APP_ICON_VIEW_BOX_SIZE} ${APP_ICON_VIEW_BOX_SIZE}`
  return sharp(
    Buffer.from(`<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${markup}</svg>`),
  )
}

async function buildIcons(): Promise<void> {
  const imagesByFileName = {
    // The App Store rejects an icon with an alpha channel.
    'icon.png': renderMarkup(createBackgroundMarkup() + FOREGROUND_MARKUP).removeAlpha(),
    'splash-icon.png': renderMarkup(
      createBackgroundMarkup(APP_ICON_CORNER_RADIUS) + FOREGROUND_MARKUP,
    ),
    'adaptive-icon-background.png': renderMarkup(createBackgroundMarkup()),
    'adaptive-icon-foreground.png': renderMarkup(
      scaleAroundCenter(FOREGROUND_MARKUP, ADAPTIVE_ICON_SCALE),
    ),
    'adaptive-icon-monochrome.png': renderMarkup(
      scaleAroundCenter(SILHOUETTE_MARKUP, ADAPTIVE_ICON_SCALE),
    ),
    'notification-icon.png': renderMarkup(
      scaleAroundCenter(SILHOUETTE_MARKUP, NOTIFICATION_ICON_SCALE),
      NOTIFICATION_ICON_SIZE_PX,
    ),
  }
  for (const [fileName, image] of Object.entries(imagesByFileName)) {
    await image
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(OUTPUT_DIRECTORY, fileName))
  }
}

void buildIcons()
