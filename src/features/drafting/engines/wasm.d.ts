declare module '*.wasm' {
  /** Where the app serves the file. */
  const url: string;
  export default url;
}
