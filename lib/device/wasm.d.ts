declare module '*.wasm' {
  /** Where the site serves the file. */
  const url: string;
  export default url;
}
