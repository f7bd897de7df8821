declare module 'react-native-screen-brightness' {
  const ScreenBrightness: {
    getBrightness: () => Promise<number>;
    setBrightness: (level: number) => Promise<number>;
    /** Android only. Overrides the brightness of the app's window, which needs no permission. */
    setAppBrightness: (level: number) => Promise<number>;
  };
  export default ScreenBrightness;
}
