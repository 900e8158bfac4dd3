declare module '*.html' {
  const asset: number;
  export default asset;
}
