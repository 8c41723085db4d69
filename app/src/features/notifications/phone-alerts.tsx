/** Mounted once inside the navigation container for as long as someone is signed in. */
export const PhoneAlerts = (): null => null;
