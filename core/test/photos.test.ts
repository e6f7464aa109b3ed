import fc from "fast-check"
import { expect, test } from "vitest"

import { fitPhoto, PHOTO_LIMITS } from "../src"

const { sentPixels } = PHOTO_LIMITS

test("a photo is shrunk by area, so a long screenshot keeps a readable width", () => {
  expect(fitPhoto({ width: 4000, height: 3000 }, sentPixels)).toEqual({ width: 2000, height: 1500 })
  expect(fitPhoto({ width: 1080, height: 9000 }, sentPixels)).toEqual({ width: 600, height: 5000 })
})

test("any size fits, is never enlarged, and is left alone the second time", () => {
  const side = fc.integer({ min: 1, max: 100_000 })
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = fitPhoto({ width, height }, sentPixels)
      expect(fitted.width * fitted.height).toBeLessThanOrEqual(sentPixels)
      expect(Math.max(fitted.width, fitted.height)).toBeLessThanOrEqual(16_000)
      expect(Math.min(fitted.width, fitted.height)).toBeGreaterThan(0)
      expect(fitted.width).toBeLessThanOrEqual(width)
      expect(fitted.height).toBeLessThanOrEqual(height)
      expect(fitPhoto(fitted, sentPixels)).toEqual(fitted)
    }),
    { seed: 1 },
  )
})
