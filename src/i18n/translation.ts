/** The keys of an English namespace without its `_one` forms, since Korean has no singular. */
export type Translation<Namespace> = {
  [
    Key in keyof Namespace as Key extends `${string}_one` ? never : Key
  ]: Namespace[Key] extends string ? string : Translation<Namespace[Key]>;
};
