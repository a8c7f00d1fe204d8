/** The build copies the file, and the import is its address. */
declare module '*?url' {
  const url: string;
  export default url;
}
