type RussianKey<Key> = Key extends `${infer Base}_other`
  ? `${Base}_few` | `${Base}_many` | Key
  : Key;

/** Requires every key of the English `Messages`, with the two extra plural forms of Russian. */
export type RussianMessages<Messages> = {
  [Key in keyof Messages as RussianKey<Key>]: Messages[Key] extends string
    ? string
    : RussianMessages<Messages[Key]>;
};
