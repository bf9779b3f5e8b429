// Jest has no layout engine, so every measured view reports a fixed size.
jest.mock('@/ui/use-layout-size', () => {
  const size = { width: 390, height: 480 }
  return { useLayoutSize: () => [size, () => {}] }
})

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}))
