const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always asks for push, and our reminders are local.
 * List this plugin first: Expo applies the changes of the first plugin last.
 */
module.exports = function withoutPush(config) {
  const withoutEntitlement = withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
  return AndroidConfig.Permissions.withBlockedPermissions(withoutEntitlement, [
    'com.google.android.c2dm.permission.RECEIVE',
  ]);
};
