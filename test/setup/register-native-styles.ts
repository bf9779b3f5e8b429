// NativeWind skips component registration when NODE_ENV is "test"; this import enables it.
import 'react-native-css-interop/dist/runtime/components'

import { injectData } from 'react-native-css-interop/dist/runtime/native/styles'

injectData(JSON.parse(process.env.NATIVE_STYLES_JSON!))
