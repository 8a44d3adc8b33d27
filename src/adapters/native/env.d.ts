/** Build configuration, inlined by the react-native-dotenv Babel plugin. */
declare module '@env' {
  export const API_URL: string | undefined;
}
