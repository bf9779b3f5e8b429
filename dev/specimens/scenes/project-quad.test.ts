import { getDistance } from '@/domain/geometry'

import { projectQuad } from './project-quad'

const imageSize = { width: 1712, height: 1000 }

describe('projectQuad', () => {
  it('keeps the proportions of an ID-1 card without tilt', () => {
    expect(projectQuad('id-card-front', imageSize, { widthRatio: 0.5 })).toEqual([
      { x: 428, y: 230 },
      { x: 1284, y: 230 },
      { x: 1284, y: 770 },
      { x: 428, y: 770 },
    ])
  })

  it('makes the far side shorter than the near side under tilt', () => {
    const quad = projectQuad('id-card-front', imageSize, { widthRatio: 0.5, tiltDegrees: 30 })

    expect(getDistance(quad[0], quad[1])).toBeCloseTo(771.7, 0)
    expect(getDistance(quad[3], quad[2])).toBeCloseTo(960.9, 0)
  })
})
