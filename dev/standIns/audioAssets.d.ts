declare module '*.m4a' {
  /** Metro's web build resolves an audio asset to its URL. */
  const url: string;
  export default url;
}
