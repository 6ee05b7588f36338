export interface KeyCombination {
  /** An uppercase letter, a digit, or a key name such as `F5` or `Escape`. */
  key: string;
  ctrl: boolean;
  alt: boolean;
  shift: boolean;
  meta: boolean;
}
