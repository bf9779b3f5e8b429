import withoutPushEntitlement from './without-push-entitlement'

describe('withoutPushEntitlement', () => {
  it('removes only aps-environment from the entitlements', async () => {
    const { mods } = withoutPushEntitlement({ name: 'Stampfold', slug: 'stampfold' })

    const { modResults } = await mods.ios.entitlements({
      mods,
      modRequest: {},
      modResults: { 'aps-environment': 'development', 'keychain-access-groups': [] },
    })

    expect(modResults).toEqual({ 'keychain-access-groups': [] })
  })
})
