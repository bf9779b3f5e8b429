import { fitRect } from './geometry'

describe('fitRect', () => {
  it('centres wide content vertically', () => {
    const rect = fitRect({ width: 200, height: 100 }, { width: 100, height: 100 })

    expect(rect).toEqual({ x: 0, y: 25, width: 100, height: 50 })
  })

  it('centres tall content horizontally', () => {
    const rect = fitRect({ width: 10, height: 20 }, { width: 100, height: 100 })

    expect(rect).toEqual({ x: 25, y: 0, width: 50, height: 100 })
  })
})
