import fc from 'fast-check'

import { mapQuad, type Quad } from '@/domain/geometry'

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 }

type Coordinates = [x: number, y: number]

export function createQuad(...corners: [Coordinates, Coordinates, Coordinates, Coordinates]) {
  return corners.map(([x, y]) => ({ x, y })) as unknown as Quad
}

export function createRectQuad(left: number, top: number, right: number, bottom: number) {
  return createQuad([left, top], [right, top], [right, bottom], [left, bottom])
}

export function roundQuad(quad: Quad) {
  // Adding 0 converts -0, which toEqual distinguishes from 0.
  return mapQuad(quad, ({ x, y }) => ({ x: Math.round(x) + 0, y: Math.round(y) + 0 }))
}

export function createPointArbitrary(min: number, max: number) {
  return fc.record({ x: fc.integer({ min, max }), y: fc.integer({ min, max }) })
}
