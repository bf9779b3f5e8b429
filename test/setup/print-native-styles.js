// Prints the style data that NativeWind's Metro plugin injects on a phone.
process.env.NATIVEWIND_OS = 'ios'

const { readFileSync } = require('node:fs')
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common')
const postcss = require('postcss')
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn')
const tailwind = require('tailwindcss')

postcss([tailwind('./tailwind.config.js')])
  .process(readFileSync('src/theme/global.css', 'utf8'), { from: undefined })
  .then(({ css }) => {
    const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 }
    console.log(JSON.stringify(cssToReactNativeRuntime(css, options)))
  })
