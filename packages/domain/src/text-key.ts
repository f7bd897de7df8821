/** The dotted path of every string in a locale resource, without i18next's plural suffixes. */
export type LeafPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];
