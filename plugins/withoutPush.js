const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for the push entitlement, which the timers' local notifications do not need. */
module.exports = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
