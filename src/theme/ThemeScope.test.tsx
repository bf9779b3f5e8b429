import { render, screen } from '@testing-library/react-native'
import { View } from 'react-native'

import { ThemeScope } from './ThemeScope'

describe('ThemeScope', () => {
  it.each([
    ['bg-primary', 'rgba(10, 102, 183, 1)'],
    ['bg-black', 'rgba(0, 0, 0, 1)'],
    ['bg-black/50', 'rgba(0, 0, 0, 0.5)'],
  ])('resolves the class %s to %s', async (className, backgroundColor) => {
    await render(
      <ThemeScope scheme='light'>
        <View testID='child' className={className} />
      </ThemeScope>,
    )

    expect(screen.getByTestId('child')).toHaveStyle({ backgroundColor })
  })

  it('updates an unchanged child when scheme changes', async () => {
    const child = <View testID='child' className='bg-surface' />
    await render(<ThemeScope scheme='light'>{child}</ThemeScope>)

    await screen.rerender(<ThemeScope scheme='dark'>{child}</ThemeScope>)

    expect(screen.getByTestId('child')).toHaveStyle({ backgroundColor: 'rgba(27, 32, 41, 1)' })
  })

  it('overrides the scheme of an outer scope', async () => {
    await render(
      <ThemeScope scheme='light'>
        <ThemeScope scheme='dark'>
          <View testID='child' className='bg-surface' />
        </ThemeScope>
      </ThemeScope>,
    )

    expect(screen.getByTestId('child')).toHaveStyle({ backgroundColor: 'rgba(27, 32, 41, 1)' })
  })
})
