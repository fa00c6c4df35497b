// expo-localization would first load the browser's number formats, which slows the launch.
export const [deviceLanguage] = navigator.language.split('-');
