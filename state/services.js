/** The app's services. Launch fills this in before any screen shows. */
export const services = {};
