/** The build copies the file, and the import is its address. */
declare module '*?url' {
  const url: string;
  export default url;
}

/** Imported with `{ type: 'text' }`. */
declare module '*.css' {
  const text: string;
  export default text;
}
